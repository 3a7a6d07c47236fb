import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { closeSheet } from '../../../../stores/sheets';
import { layout, space } from '../../../../theme/tokens';
import { ChannelLogo } from '../../../guide/ChannelLogo';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { TwoPartPill } from '../../../ui/TwoPartPill';
import { withLogo } from './logoValue';
import { PictureChoices } from './PictureChoices';
import { SymbolChoices } from './SymbolChoices';

const TABS = [
  { value: 'symbol', label: 'Symbol' },
  { value: 'picture', label: 'Picture' },
];

/** Offers logos for a channel. Each choice calls `onChange(logo)`, and is saved with the channel. */
export function LogoSheet({ channel, initialLogo, onChange }) {
  const [logo, setLogo] = useState(initialLogo);
  const [tab, setTab] = useState(logo && !logo.symbol ? 'picture' : 'symbol');
  const sheetWidth = Math.min(
    useWindowDimensions().width,
    layout.sheetMaxWidth,
  );
  const Choices = tab === 'symbol' ? SymbolChoices : PictureChoices;

  function choose(chosen) {
    setLogo(chosen);
    onChange(chosen);
  }

  return (
    <Sheet
      title="Logo"
      subtitle={channel.name}
      leading={<ChannelLogo channel={withLogo(channel, logo)} size={52} />}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="outlined"
            label="Use initials"
            disabled={!logo}
            onPress={() => choose(null)}
            style={styles.button}
          />
          <Button label="Done" onPress={closeSheet} style={styles.button} />
        </View>
      }
    >
      <View style={styles.stack}>
        <TwoPartPill
          label="Kind of logo"
          options={TABS}
          value={tab}
          onChange={setTab}
        />
        <Choices
          channel={channel}
          logo={logo}
          width={sheetWidth - 2 * layout.sheetEdge}
          onChange={choose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 130 },
});
