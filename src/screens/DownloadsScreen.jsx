import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { StyleSheet } from 'react-native';
import { FinishedRow } from '../components/downloads/FinishedRow';
import { GroupRow } from '../components/downloads/GroupRow';
import { QueueHeading } from '../components/downloads/QueueHeading';
import { StorageCard } from '../components/downloads/StorageCard';
import { UnfinishedRow } from '../components/downloads/UnfinishedRow';
import { useDownloadLines } from '../components/downloads/useDownloadLines';
import { ListPage } from '../components/nav/ListPage';
import { EmptyState } from '../components/ui/EmptyState';
import { SectionHeading } from '../components/ui/SectionHeading';
import { useDownloads } from '../hooks/useDownloads';
import { bytesOf } from '../lib/describeDownload';
import { layout, space } from '../theme/tokens';

const keyOf = line => line.key;
const typeOf = line => line.type;

export default function DownloadsScreen() {
  const all = useDownloads(downloads => downloads.all());
  const waitReason = useDownloads(downloads => downloads.waitReason());
  const { lines, toggle } = useDownloadLines(all);

  function renderLine({ item: line }) {
    switch (line.type) {
      case 'queueHeading':
        return (
          <QueueHeading
            unfinished={line.unfinished}
            waitReason={waitReason}
            style={styles.heading}
          />
        );
      case 'unfinished':
        return (
          <UnfinishedRow download={line.download} waitReason={waitReason} />
        );
      case 'finishedHeading':
        return <SectionHeading title="Ready to play" style={styles.heading} />;
      case 'group':
        return (
          <GroupRow
            group={line.group}
            isOpen={line.isOpen}
            onToggle={() => toggle(line)}
          />
        );
      default:
        return <FinishedRow download={line.download} group={line.group} />;
    }
  }

  return (
    <ListPage
      overline="On this phone"
      title="Downloads"
      header={<StorageCard usedBytes={bytesOf(all)} />}
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListEmptyComponent={
        <EmptyState
          icon={ArrowDownToLine}
          title="No downloads yet"
          hint="Tap Download on anything to play it offline."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: layout.sectionGap, marginBottom: space.sm },
});
