// The child's half of DiskProcess.
import * as tasks from './tasks';

const HEARTBEAT_MS = 250;

let lastBeatMs = 0;

function onProgress() {
  if (performance.now() - lastBeatMs > HEARTBEAT_MS) {
    lastBeatMs = performance.now();
    process.send({ isProgress: true });
  }
}

async function answer({ task, input }) {
  process.send({ isProgress: true });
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
