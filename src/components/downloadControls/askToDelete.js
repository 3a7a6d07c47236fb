import { formatBytes } from '../../../contract/wording/formatBytes';
import { bytesOf } from '../../lib/describeDownload';
import { confirm } from '../ui/confirm';

/** Says what deleting `{ title, downloads, keeper? }` frees, asks, and then does it. */
export async function askToDelete(service, { title, downloads, keeper }) {
  const goes = ({ keptFor }) => !keeper || keptFor.every(one => one === keeper);
  const freedBytes = bytesOf(downloads.filter(goes));
  const sentences = [
    freedBytes > 0 && `This frees ${formatBytes(freedBytes)}.`,
    !downloads.every(goes) && 'What you also downloaded another way is kept.',
    'Nothing changes on your server.',
  ];
  const isAgreed = await confirm({
    title: `Delete ${title} from this phone?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: downloads.length > 1 ? 'Delete downloads' : 'Delete download',
    destructive: true,
  });
  if (isAgreed) {
    await service.remove(downloads, keeper);
  }
}
