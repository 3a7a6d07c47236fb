import { useChosenTab } from '../../hooks/useLibraryChoices';
import { LibrarySegment } from './LibrarySegment';
import { SegmentTabs } from './SegmentTabs';

const idOf = tab => tab.id ?? tab.kind;

/**
 * A Library segment that is divided into `tabs`, each described like a segment.
 * The first tab has the segment's own kind. Tabs that share a kind need an `id`.
 * Children are drawn at the end of the row of tabs.
 */
export function TabbedSegment({ label, tabs, header, children }) {
  const [chosenId, choose] = useChosenTab(tabs[0].kind);
  const tab = tabs.find(each => idOf(each) === chosenId) ?? tabs[0];
  const Content = tab.Component ?? LibrarySegment;
  const options = tabs.map(each => ({
    value: idOf(each),
    label: each.label,
  }));

  return (
    <Content
      key={idOf(tab)}
      segment={tab}
      header={
        <>
          {header}
          <SegmentTabs
            label={label}
            options={options}
            value={idOf(tab)}
            onChange={choose}
          >
            {children}
          </SegmentTabs>
        </>
      }
    />
  );
}
