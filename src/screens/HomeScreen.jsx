import { StyleSheet } from 'react-native';
import { fetchHome } from '../api/home';
import { ObstacleCard } from '../components/connect/ObstacleCard';
import { DownloadsRail } from '../components/home/DownloadsRail';
import { Greeting } from '../components/home/Greeting';
import { HomeRows } from '../components/home/HomeRows';
import { isHomeEmpty } from '../components/home/homeRules';
import { HomeSkeleton } from '../components/home/HomeSkeleton';
import { MissingDetailsNotice } from '../components/home/MissingDetailsNotice';
import { NoMedia } from '../components/library/NoMedia';
import { UnlessHidden } from '../components/library/UnlessHidden';
import { TabPage } from '../components/tabs/TabPage';
import { ViewStates } from '../components/ui/ViewStates';
import { useRefreshOnReturn } from '../hooks/useRefreshOnReturn';
import { useServerView } from '../hooks/useServerView';
import { useSession } from '../hooks/useSession';
import { layout, space } from '../theme/tokens';

export default function HomeScreen() {
  const { link, profile } = useSession();
  const home = useServerView('home', (client, signal) =>
    fetchHome(client, { signal }),
  );
  useRefreshOnReturn('home');
  const hasRows = Boolean(home.data) && !isHomeEmpty(home.data);

  return (
    <TabPage onRefresh={home.refresh}>
      <Greeting />
      <ObstacleCard style={styles.obstacle} />
      {link === 'offline' && <DownloadsRail />}
      {profile?.isOwner && link !== 'offline' && (
        <MissingDetailsNotice hasRows={hasRows} />
      )}
      <ViewStates
        view={home}
        skeleton={<HomeSkeleton />}
        isEmpty={isHomeEmpty}
        empty={
          <UnlessHidden>
            <NoMedia
              hasSources={home.data?.hasSources}
              title="Nothing to play yet"
            />
          </UnlessHidden>
        }
      >
        {({ featured, rows }) => <HomeRows featured={featured} rows={rows} />}
      </ViewStates>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  obstacle: { marginHorizontal: layout.pageEdge, marginBottom: space.xl },
});
