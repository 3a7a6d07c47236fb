import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { fetchToFile } from '../../src/platform/fetchToFile';

jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app',
  getFSInfo: jest.fn(),
}));

function startRequest({ os = 'android', freeSpace = 1e9 } = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  getFSInfo.mockResolvedValue({ freeSpace });
  const library = {};
  const task = new Promise((resolve, reject) =>
    Object.assign(library, { resolve, reject }),
  );
  Object.assign(task, {
    taskId: 'ours',
    stateChange: listener => (library.emitState = listener),
    progress: (_, listener) => (library.emitProgress = listener),
    cancel: jest.fn(() => library.reject(new Error('canceled'))),
  });
  BlobUtil.config.mockReturnValue({ fetch: () => task });
  const request = {
    path: 'film.piece',
    allowCellular: false,
    onResponse: jest.fn(),
    onProgress: jest.fn(),
  };
  return { library, task, request, ...fetchToFile(request) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('iOS downloads in the background and keeps the cellular guard there', () => {
  startRequest({ os: 'ios' });
  expect(BlobUtil.config).toHaveBeenLastCalledWith({
    path: '/app/porchlight/files/film.piece',
    IOSBackgroundTask: true,
    wifiOnly: true,
  });
});

test("a download hears its own response once, and no other download's", () => {
  const { library, request } = startRequest();
  const ours = { taskId: 'ours', status: 206, headers: { ETag: '"one"' } };
  [{ taskId: 'other', status: 403 }, ours, ours].forEach(library.emitState);
  expect(request.onResponse.mock.calls).toEqual([
    [{ status: 206, etag: '"one"' }],
  ]);
});

test('an iOS background task reports its status as it ends', async () => {
  const { library, request, finished } = startRequest({ os: 'ios' });
  library.resolve({ info: () => ({ status: 206 }) });
  await finished;
  expect(request.onResponse).toHaveBeenCalledWith({ status: 206, etag: null });
});

test('a failure on a full phone is put down to the disk', async () => {
  const { library, finished } = startRequest({ freeSpace: 4096 });
  library.reject(new Error('Download interrupted.'));
  await expect(finished).rejects.toMatchObject({ code: 'ENOSPC' });
});

test('on Android a connection that has gone silent is given up', async () => {
  const { finished } = startRequest();
  jest.advanceTimersByTime(61000);
  await expect(finished).rejects.toThrow('canceled');
});

test('a slow download that still moves is left alone', () => {
  const { library, task } = startRequest();
  jest.advanceTimersByTime(50000);
  library.emitProgress(100);
  jest.advanceTimersByTime(50000);
  expect(task.cancel).not.toHaveBeenCalled();
});
