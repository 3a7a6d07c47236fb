import ListFilter from 'lucide-react-native/icons/list-filter';
import { StyleSheet, View } from 'react-native';
import { useProfileValue } from '../../hooks/useProfileValue';
import { nameOfLineup } from '../../live/listings';
import { openSheet } from '../../overlays/sheets';
import { space } from '../../theme/tokens';
import { ShelfTabs } from '../library/ShelfTabs';
import { Chip } from '../ui/Chip';
import { GroupSheet } from './GroupSheet';
import { IptvGuide } from './IptvGuide';
import { IptvList } from './IptvList';
import { NoIptvChannels } from './NoIptvChannels';

const VIEWS = [
  { value: 'now', label: 'On now' },
  { value: 'guide', label: 'Guide' },
];
const EVERY_CHANNEL = {};

/** The IPTV channels of one group or of all, as a list or as the guide. */
export function IptvSegment({ header }) {
  const [view, setView] = useProfileValue('iptvView', 'now');
  const [lineup, setLineup] = useProfileValue('iptvLineup', EVERY_CHANNEL);
  const Shelf = view === 'guide' ? IptvGuide : IptvList;
  const name = nameOfLineup(lineup);
  const viewKey = `library:iptv:${view}:${JSON.stringify(lineup)}`;

  return (
    <Shelf
      key={viewKey}
      viewKey={viewKey}
      lineup={lineup}
      empty={
        <NoIptvChannels
          lineup={lineup}
          onShowAll={() => setLineup(EVERY_CHANNEL)}
        />
      }
      header={
        <View style={styles.header}>
          {header}
          <ShelfTabs
            label="View"
            options={VIEWS}
            value={view}
            onChange={setView}
          >
            <View style={styles.group}>
              <Chip
                icon={ListFilter}
                label={name}
                aria-label={`Group, ${name}`}
                onPress={() =>
                  openSheet(GroupSheet, { lineup, onChoose: setLineup })
                }
              />
            </View>
          </ShelfTabs>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  group: { maxWidth: '52%' },
});
