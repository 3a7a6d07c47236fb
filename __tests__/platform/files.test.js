import * as disk from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { files, keepOutOfBackups } from '../../src/platform/files';

jest.mock('react-native-blob-util', () => ({ fs: { appendFile: jest.fn() } }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app',
  exists: jest.fn(),
  stat: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  moveFile: jest.fn(),
  getFSInfo: jest.fn(async () => ({ freeSpace: 1e9 })),
}));

const ROOT = '/app/porchlight/files';

function givenSizes(sizes) {
  const sizeAt = path => sizes[path.slice(ROOT.length + 1)];
  jest.clearAllMocks();
  disk.exists.mockImplementation(async path => sizeAt(path) !== undefined);
  disk.stat.mockImplementation(async path => ({ size: sizeAt(path) }));
}

test("downloads stay out of an iPhone's backup", () => {
  keepOutOfBackups();
  expect(disk.mkdir).toHaveBeenCalledWith('/app/porchlight', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a name with spaces or a hash becomes an address that players can open', () => {
  expect(files.urlOf('a b/#1.mp4')).toBe(`file://${ROOT}/a%20b/%231.mp4`);
});

test('a missing file has no size', async () => {
  givenSizes({});
  expect(await files.size('gone')).toBeNull();
});

test('removing what is already gone does nothing', async () => {
  givenSizes({});
  await files.remove('gone');
  expect(disk.unlink).not.toHaveBeenCalled();
});

test('a move replaces the file in its way, which iOS would refuse', async () => {
  givenSizes({ piece: 5, 'film/video': 0 });
  await files.move('piece', 'film/video');
  expect(disk.unlink).toHaveBeenCalledWith(`${ROOT}/film/video`);
  expect(disk.moveFile).toHaveBeenCalledWith(
    `${ROOT}/piece`,
    `${ROOT}/film/video`,
  );
});

test('a piece is appended from file to file, outside JavaScript', async () => {
  const sizes = { piece: 5, film: 10 };
  givenSizes(sizes);
  BlobUtil.fs.appendFile.mockImplementationOnce(() => (sizes.film = 15));
  await files.append('piece', 'film');
  expect(BlobUtil.fs.appendFile).toHaveBeenCalledWith(
    `${ROOT}/film`,
    `${ROOT}/piece`,
    'uri',
  );
});

test('an append that silently fell short counts as a full disk', async () => {
  givenSizes({ piece: 5, film: 10 });
  await expect(files.append('piece', 'film')).rejects.toMatchObject({
    code: 'ENOSPC',
  });
});

test('the room that Android keeps for itself is not free', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  disk.getFSInfo.mockResolvedValueOnce({ freeSpace: 128 * 1024 * 1024 });
  expect(await files.freeBytes()).toBe(0);
});
