import { formatCount } from '/contract/wording/formatText';

/** A sentence on how far the server is with all of its sources. */
export function describeScanState({ state, filesToEnrich, offlineCount }) {
  if (state === 'indexing') {
    return 'Reading your files. Each can be played as soon as it is found.';
  }
  if (offlineCount > 0) {
    const folders = formatCount(offlineCount, 'folder is', 'folders are');
    return `${folders} offline. Nothing is lost, and all of it returns with the drive.`;
  }
  if (state === 'enriching') {
    const files = formatCount(filesToEnrich, 'file');
    return `Ready to play. Artwork and previews are still being made for ${files}.`;
  }
  return 'Everything is scanned. New files appear by themselves.';
}
