import { FolderLocation } from '../../src/locations/folderLocation';
import { joinPath } from '../../src/core/paths';
import { layDetails } from '../../src/details/layDetails';
import { describeFile } from '../../src/reading/describeFile';
import { findSidecars } from '../../src/reading/findSidecars';

const laid = item => (item?.origins ? { ...item, ...layDetails(item) } : item);

/**
 * What `describeFile` says of one file in a folder on disk, with each item's details
 * laid, and `bytesRead`.
 */
export async function describeIn(root, sourceType, path) {
  const location = new FolderLocation({ path: root });
  const listings = new Map();
  const list = async folder => {
    const { files, folders } = await location.list(folder, () => {});
    listings.set(folder, { files, folders });
    await Promise.all(folders.map(name => list(joinPath(folder, name))));
  };
  await list('');

  let bytesRead = 0;
  const open = async file => {
    const handle = await location.open(file);
    const read = (offset, length) => {
      bytesRead += length;
      return handle.read(offset, length);
    };
    return { ...handle, read };
  };
  const description = await describeFile({
    sourceType,
    file: { path, ...(await location.stat(path)) },
    sidecars: findSidecars(
      sourceType,
      path,
      folder => listings.get(folder) ?? { files: [], folders: [] },
    ),
    open,
  });
  const { item, parent, artists } = description;
  return {
    ...description,
    item: laid({ ...item, parent: parent?.origins && parent }),
    parent: laid(parent),
    artists: artists.map(laid),
    bytesRead,
  };
}
