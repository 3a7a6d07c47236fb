import { Page } from '../components/nav/Page';
import { AboutPanel } from '../components/settings/AboutPanel';
import { DevicesPanel } from '../components/settings/DevicesPanel';
import { DownloadsPanel } from '../components/settings/DownloadsPanel';
import { LibraryPanel } from '../components/settings/LibraryPanel';
import { PlaybackPanel } from '../components/settings/PlaybackPanel';
import { ProfilesPanel } from '../components/settings/ProfilesPanel';
import { RemoteAccessPanel } from '../components/settings/RemoteAccessPanel';
import { ServerCard } from '../components/settings/ServerCard';
import { SignOutPanel } from '../components/settings/SignOutPanel';
import { SubtitlesPanel } from '../components/settings/SubtitlesPanel';
import { ThemePanel } from '../components/settings/ThemePanel';
import { useSession } from '../hooks/useSession';

export default function SettingsScreen() {
  const isOwner = useSession().profile?.isOwner;
  return (
    <Page overline="Porchlight" title="Settings">
      <ServerCard />
      {isOwner && <RemoteAccessPanel />}
      {isOwner && <LibraryPanel />}
      <PlaybackPanel />
      <DownloadsPanel />
      <SubtitlesPanel />
      <ThemePanel />
      {isOwner && <ProfilesPanel />}
      {isOwner && <DevicesPanel />}
      <SignOutPanel />
      <AboutPanel />
    </Page>
  );
}
