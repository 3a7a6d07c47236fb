import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { absolutePathOf, blameFullDisk } from './files';

const PROGRESS_EVERY_MS = 500;
const STALL_MS = 60000;

/** One request saved to one file, as createTransfers.js describes. */
export function fetchToFile(request) {
  const task = BlobUtil.config({
    path: absolutePathOf(request.path),
    IOSBackgroundTask: true,
    // iOS has to keep the cellular guard while the app sleeps. Android's app
    // stays awake, and there this option would also refuse Ethernet and VPNs.
    wifiOnly: Platform.OS === 'ios' && !request.allowCellular,
  }).fetch('GET', request.url, request.headers);
  const stall = watchForStall(() => task.cancel());
  let hasResponded = false;

  function respond({ status, headers = {} }) {
    if (!hasResponded) {
      hasResponded = true;
      request.onResponse({ status, etag: new Headers(headers).get('etag') });
    }
  }

  // Every task hears the others' states too.
  task.stateChange(state => state.taskId === task.taskId && respond(state));
  task.progress({ interval: PROGRESS_EVERY_MS }, bytes => {
    stall.restart();
    request.onProgress(bytes);
  });
  stall.restart();

  return {
    // An iOS background task tells its status only at the end, and no headers.
    finished: task
      .then(response => respond(response.info()), blameFullDisk)
      .finally(stall.stop),
    cancel: () => task.cancel(),
  };
}

/** On Android the library would wait for ever on a connection that has died. */
function watchForStall(onStall) {
  let timer;
  const stop = () => clearTimeout(timer);
  function restart() {
    stop();
    if (Platform.OS === 'android') {
      timer = setTimeout(onStall, STALL_MS);
    }
  }
  return { restart, stop };
}
