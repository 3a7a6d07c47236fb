// A scanning process. It runs the tasks that its DiskProcess in the server sends.
import throttle from 'lodash/throttle';
import * as tasks from './tasks';

const HEARTBEAT_MS = 250;

// Without these, the server would take a long task for a hung share.
const sendHeartbeat = () => process.send({ isHeartbeat: true });
const onProgress = throttle(sendHeartbeat, HEARTBEAT_MS, { trailing: false });

async function answer({ task, input }) {
  sendHeartbeat();
  try {
    process.send({ result: await tasks[task](input, onProgress) });
  } catch ({ code, message, stack, billedRequests }) {
    process.send({ error: { code, message, stack, billedRequests } });
  }
}

process.on('message', answer);
process.on('disconnect', () => process.exit());
// A send fails only when the server has gone.
process.on('error', () => process.exit());
