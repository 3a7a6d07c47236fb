import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { Arrive } from '../ui/Arrive';
import { Badge } from '../ui/Badge';
import { Txt } from '../ui/Txt';
import { SourceSummary } from './SourceSummary';

/** What the server found at an address, before anything is added. */
export function SourcePreview({ preview }) {
  const {
    type,
    title,
    artworkUrl,
    summary,
    description,
    samples,
    isSubscribed,
  } = preview;
  const { colors } = useTheme();
  useAnnouncement(`Found ${title}`);

  return (
    <Arrive style={[styles.card, { backgroundColor: colors.ground }]}>
      <SourceSummary
        type={type}
        title={title}
        artworkUrl={artworkUrl}
        facts={summary}
        isLarge
      />
      {isSubscribed && (
        <Badge label="Already subscribed" style={styles.badge} />
      )}
      {Boolean(description) && (
        <Txt variant="supporting" color="textMuted" numberOfLines={3}>
          {description}
        </Txt>
      )}
      {samples.length > 0 && (
        <View style={styles.samples}>
          <Txt variant="overline" color="textHint">
            Includes
          </Txt>
          {samples.map((sample, place) => (
            <Txt key={place} variant="supporting" numberOfLines={1}>
              {sample}
            </Txt>
          ))}
        </View>
      )}
    </Arrive>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.panel },
  badge: { alignSelf: 'flex-start' },
  samples: { gap: space.xxs },
});
