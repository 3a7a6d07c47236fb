import { useContext, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { borrowFocus } from './screenReaderFocus';
import { SheetFrameContext } from './SheetFrameContext';
import { Txt } from './Txt';

/**
 * The inside of a sheet shown with `openSheet`: a title (after `leading`, such
 * as artwork), scrolling children, and a `footer` that stays above the
 * keyboard. While `isDirty`, dismissing the sheet asks first. A `tall` sheet may
 * have a `list`, which scrolls by itself, in place of children.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  footer,
  list,
  isDirty = false,
  children,
}) {
  const frame = useContext(SheetFrameContext);
  const heading = useRef(null);
  const [frameHeight, setFrameHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable =
    Boolean(list) || Math.round(contentHeight) > Math.round(frameHeight);

  useEffect(() => frame.setIsDirty(isDirty), [isDirty, frame]);
  useEffect(() => frame.setIsScrollable(isScrollable), [isScrollable, frame]);
  useEffect(() => borrowFocus(heading.current), []);

  const subtitleText = Boolean(subtitle) && (
    <Txt variant="supporting" color="textMuted" style={!leading && styles.lead}>
      {subtitle}
    </Txt>
  );

  return (
    <>
      {Boolean(title) && (
        <View
          style={[styles.head, subtitleText && !leading && styles.overLead]}
        >
          {leading}
          <View style={styles.titles}>
            <Txt
              ref={heading}
              role="heading"
              variant="headingSmall"
              numberOfLines={leading ? 2 : 3}
            >
              {title}
            </Txt>
            {leading && subtitleText}
          </View>
        </View>
      )}
      {list ?? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={event => setFrameHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_, height) => setContentHeight(height)}
          contentContainerStyle={styles.section}
        >
          {/* It scrolls, to leave room for a field above a small phone's keyboard. */}
          {!leading && subtitleText}
          {children}
        </ScrollView>
      )}
      {footer && (
        <View
          style={[styles.section, styles.footer, isScrollable && styles.apart]}
        >
          {footer}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: layout.sheetEdge,
    paddingTop: space.xxs,
    paddingBottom: space.md,
  },
  overLead: { paddingBottom: space.hair },
  lead: { marginBottom: space.md },
  titles: { flex: 1, gap: space.hair },
  section: { paddingHorizontal: layout.sheetEdge, paddingBottom: space.lg },
  footer: { gap: space.sm },
  apart: { paddingTop: space.md },
});
