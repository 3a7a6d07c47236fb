import { useMemo, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { isDone } from '../../lib/describeDownload';
import { groupDownloads } from '../../lib/downloadGroups';

function linesOfGroup(group, isOpen) {
  const members = () =>
    group.downloads.map(download => ({
      type: 'finished',
      key: `${group.id}/${download.itemId}`,
      download,
      group,
    }));
  if (group.kind === 'single') {
    return members();
  }
  return [
    { type: 'group', key: group.id, group, isOpen },
    ...(isOpen ? members() : []),
  ];
}

const under = (heading, lines) =>
  lines.length > 0 ? [{ ...heading, key: heading.type }, ...lines] : [];

/** The Downloads screen as one list of `lines`. A group starts folded, unless it is the only one. */
export function useDownloadLines(all) {
  const { playlistOf } = useServices().downloads;
  const [isOpenById, setIsOpenById] = useState({});

  const lines = useMemo(() => {
    const unfinished = all.filter(download => !isDone(download));
    const groups = groupDownloads(all.filter(isDone), playlistOf);
    return [
      ...under(
        { type: 'queueHeading', unfinished },
        unfinished.map(download => ({
          type: 'unfinished',
          key: download.itemId,
          download,
        })),
      ),
      ...under(
        { type: 'finishedHeading' },
        groups.flatMap(group =>
          linesOfGroup(group, isOpenById[group.id] ?? groups.length === 1),
        ),
      ),
    ];
  }, [all, playlistOf, isOpenById]);

  const toggle = ({ group, isOpen }) =>
    setIsOpenById({ ...isOpenById, [group.id]: !isOpen });

  return { lines, toggle };
}
