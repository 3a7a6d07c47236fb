import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

const FOLDED_LINES = 3;

const heightIn = event => Math.round(event.nativeEvent.layout.height);

/** Three lines of text, with More where there is more. */
export function Description({ text }) {
  const [isOpen, setIsOpen] = useState(false);
  const [shownHeight, setShownHeight] = useState(0);
  const [wholeHeight, setWholeHeight] = useState(0);
  const isCut = wholeHeight > shownHeight + 1;

  return (
    <View>
      <View style={styles.clip}>
        {/* An unseen copy in full tells whether the shown one is cut. */}
        <Txt
          aria-hidden
          style={styles.unseen}
          onLayout={event => setWholeHeight(heightIn(event))}
        >
          {text}
        </Txt>
        <Txt
          align="auto"
          numberOfLines={isOpen ? undefined : FOLDED_LINES}
          onLayout={event => setShownHeight(heightIn(event))}
        >
          {text}
        </Txt>
      </View>
      {(isCut || isOpen) && (
        <Press
          feedback="row"
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.toggle}
        >
          <Txt variant="itemName" color="brand">
            {isOpen ? 'Less' : 'More'}
          </Txt>
        </Press>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  unseen: { position: 'absolute', left: 0, right: 0, opacity: 0 },
  toggle: {
    minHeight: layout.minTarget,
    justifyContent: 'center',
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
