import ListFilter from 'lucide-react-native/icons/list-filter';
import { StyleSheet, View } from 'react-native';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { useProfileValue } from '../../hooks/useProfileValue';
import { useHasLargeText } from '../../hooks/useTextScale';
import { nameOfLineup } from '../../live/listings';
import { openSheet } from '../../stores/sheets';
import { space } from '../../theme/tokens';
import { CHANNEL_VIEWS } from '../guide/channelViews';
import { SegmentTabs } from '../library/SegmentTabs';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { GroupSheet } from './GroupSheet';
import { IptvGuide } from './IptvGuide';
import { IptvList } from './IptvList';
import { NoIptvChannels } from './NoIptvChannels';

const EVERY_CHANNEL = {};

/** With large text it is only its icon, which is filled while it narrows the list. */
function GroupButton({ lineup, onChoose }) {
  const name = nameOfLineup(lineup);
  const buttonProps = {
    icon: ListFilter,
    'aria-label': `Group, ${name}`,
    onPress: () => openSheet(GroupSheet, { lineup, onChoose }),
  };
  return useHasLargeText() ? (
    <IconButton
      variant={lineup.group || lineup.favorites ? 'filled' : 'frosted'}
      {...buttonProps}
    />
  ) : (
    <View style={styles.group}>
      <Chip label={name} {...buttonProps} />
    </View>
  );
}

/** The IPTV channels of one group or of all, as they are now or as the guide. */
export function IptvSegment({ segment, header }) {
  const choices = useLibraryChoices(segment);
  const [view, setView] = useProfileValue('iptvView', 'now');
  const [filter, setFilter] = useProfileValue('iptvLineup', EVERY_CHANNEL);
  const lineup = { ...filter, sort: choices.sort };
  const Content = view === 'guide' ? IptvGuide : IptvList;
  const viewKey = `library:iptv:${view}:${JSON.stringify(lineup)}`;

  return (
    <Content
      key={viewKey}
      viewKey={viewKey}
      lineup={lineup}
      choices={choices}
      empty={
        <NoIptvChannels
          lineup={lineup}
          onShowAll={() => setFilter(EVERY_CHANNEL)}
        />
      }
      header={
        <View style={view === 'guide' && styles.aboveGuide}>
          {header}
          <SegmentTabs
            label="View"
            options={CHANNEL_VIEWS}
            value={view}
            onChange={setView}
          >
            <GroupButton lineup={lineup} onChoose={setFilter} />
          </SegmentTabs>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  aboveGuide: { paddingBottom: space.sm },
  group: { maxWidth: '52%' },
});
