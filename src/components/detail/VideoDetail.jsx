import { useMemo, useState } from 'react';
import { aboutKind } from '../../../contract/kinds';
import { useRowColumns } from '../media/useRowColumns';
import { ViewError } from '../ui/ViewError';
import { DetailFrame } from './DetailFrame';
import { DetailHeading } from './DetailHeading';
import { groupEpisodes, shownGroup } from './episodeGroups';
import { EpisodeRow } from './EpisodeRow';
import { Overview } from './Overview';
import { Related } from './Related';
import { SeasonPicker } from './SeasonPicker';

const renderEpisode = ({ item }) => <EpisodeRow episode={item} />;
const idOf = episode => episode.id;

function playableOf(item) {
  if (item.kind === 'series') {
    return item.next;
  }
  const { isVideo, isAudio } = aboutKind(item.kind);
  return isVideo || isAudio ? item : null;
}

/** Detail for a movie, a series, an episode or a home video, from its loaded `view`. */
export function VideoDetail({ view }) {
  const item = view.data;
  const playable = playableOf(item);
  const groups = useMemo(
    () => groupEpisodes(item.kind === 'series' ? item.children : []),
    [item],
  );
  const columns = useRowColumns();
  const [chosenGroup, setChosenGroup] = useState(null);
  const group = shownGroup(groups, chosenGroup, playable?.id);

  return (
    <DetailFrame
      title={item.title}
      onRefresh={view.refresh}
      header={
        <>
          <DetailHeading item={item}>
            <ViewError view={view} />
            <Overview item={item} playable={playable} />
          </DetailHeading>
          {group && (
            <SeasonPicker
              series={item}
              groups={groups}
              shown={group}
              onChoose={setChosenGroup}
            />
          )}
        </>
      }
      data={group?.episodes}
      numColumns={columns}
      renderItem={renderEpisode}
      keyExtractor={idOf}
      footer={<Related item={item} />}
    />
  );
}
