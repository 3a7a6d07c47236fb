import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { DisplayList } from './DisplayList';
import { useOpenControls } from './useOpenControls';

function BackToControls({ viewing }) {
  const title = useStore(viewing.player.state, ({ item }) => item?.title);
  const openControls = useOpenControls(viewing);
  return (
    <MenuRow
      icon={Play}
      label="Open the controls"
      reason={title}
      onPress={openControls}
    />
  );
}

function Connected({ displayName, isOverPlayer }) {
  const { platform, video } = useServices();
  const viewing = useStore(video);
  return (
    <Sheet
      title={`Casting to ${displayName ?? 'a display'}`}
      subtitle={viewing ? undefined : 'Videos that you play show there.'}
    >
      {viewing && !isOverPlayer && <BackToControls viewing={viewing} />}
      {viewing && isOverPlayer && (
        <MenuRow
          icon={Smartphone}
          label="Play on this phone"
          onPress={viewing.player.handBack}
        />
      )}
      <MenuRow
        icon={X}
        label="Stop casting"
        reason={isOverPlayer ? 'The video waits here, paused.' : undefined}
        onPress={platform.cast.disconnect}
      />
    </Sheet>
  );
}

/** Picks a display or, with one connected, offers the ways to leave it. */
export function CastSheet({ isOverPlayer }) {
  // Read once, so that the sheet does not change as it slides away.
  const [{ connection, displayName }] = useState(
    useServices().platform.cast.current,
  );
  return connection === 'connected' ? (
    <Connected displayName={displayName} isOverPlayer={isOverPlayer} />
  ) : (
    <Sheet
      title="Cast to a display"
      subtitle="It needs to be on the same Wi-Fi as this phone."
    >
      <DisplayList />
    </Sheet>
  );
}
