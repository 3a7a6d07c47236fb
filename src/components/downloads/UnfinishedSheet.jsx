import Trash from 'lucide-react-native/icons/trash';
import { formatCount } from '../../../contract/wording/formatText';
import { useServices } from '../../hooks/useServices';
import { isDone } from '../../lib/describeDownload';
import { factsOf } from '../../lib/describeItem';
import { askToDelete } from '../downloadControls/askToDelete';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { usePauseOrResume } from './usePauseOrResume';

function DeleteRow({ label, title, downloads }) {
  const services = useServices();
  return (
    <MenuRow
      icon={Trash}
      label={label}
      destructive
      onPress={() => askToDelete(services.downloads, { title, downloads })}
    />
  );
}

export function UnfinishedSheet({ download }) {
  const { downloads } = useServices();
  const { item } = download;
  const pauseOrResume = usePauseOrResume(download);
  const unfinished = downloads.all().filter(other => !isDone(other));

  return (
    <Sheet title={item.title} subtitle={factsOf(item)}>
      <MenuRow {...pauseOrResume} />
      <DeleteRow
        label="Delete download"
        title={item.title}
        downloads={[download]}
      />
      {unfinished.length > 1 && (
        <DeleteRow
          label="Delete all in progress"
          title={formatCount(unfinished.length, 'download')}
          downloads={unfinished}
        />
      )}
    </Sheet>
  );
}
