import { Page } from '../components/nav/Page';
import { AboutPanel } from '../components/settings/AboutPanel';
import { DevicesPanel } from '../components/settings/DevicesPanel';
import { ProfilesPanel } from '../components/settings/ProfilesPanel';
import { ServerCard } from '../components/settings/ServerCard';
import { SignOutPanel } from '../components/settings/SignOutPanel';
import { ThemePanel } from '../components/settings/ThemePanel';

export default function SettingsScreen() {
  return (
    <Page overline="Porchlight" title="Settings">
      <ServerCard />
      <ThemePanel />
      <ProfilesPanel />
      <DevicesPanel />
      <SignOutPanel />
      <AboutPanel />
    </Page>
  );
}
