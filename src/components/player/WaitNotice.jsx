import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSession } from '../../hooks/useSession';
import { useStore } from '../../hooks/useStore';
import { isWaiting } from '../../playback/video/playerState';
import { reasonForWait } from '../../playback/video/reasonForWait';
import { MEDIA_SCRIM } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { Dots } from '../ui/Dots';
import { Txt } from '../ui/Txt';

const DOTS_AFTER_MS = 400;
const REASON_AFTER_MS = 3000;

function useHasLasted(durationMs) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setHasLasted, durationMs, true);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasLasted;
}

function Wait({ player, isRaised }) {
  const { server, link } = useSession();
  const isRollingIn = useStore(
    player.state,
    now => now.isPrepared && !now.hasStarted,
  );
  const isNoticeable = useHasLasted(
    isRollingIn ? REASON_AFTER_MS : DOTS_AFTER_MS,
  );
  const isLong = useHasLasted(REASON_AFTER_MS);
  const reason = useStore(player.state, now =>
    isLong ? reasonForWait(now, { serverName: server?.name, link }) : null,
  );
  useAnnouncement(reason);

  return (
    isNoticeable && (
      <View style={[styles.place, isRaised && styles.raised]}>
        <View style={styles.pill}>
          <Dots />
          {reason && (
            <Txt variant="supporting" compact style={styles.reason}>
              {reason}
            </Txt>
          )}
        </View>
      </View>
    )
  );
}

/**
 * Shows dots while the video loads, and the reason if that takes long.
 * `isRaised` keeps it above the play button.
 */
export function WaitNotice({ player, isRaised }) {
  return (
    useStore(player.state, isWaiting) && (
      <Wait player={player} isRaised={isRaised} />
    )
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: '50%',
    marginBottom: -20,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  raised: { marginBottom: 52 },
  pill: {
    minHeight: 40,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: MEDIA_SCRIM,
  },
  reason: { flexShrink: 1 },
});
