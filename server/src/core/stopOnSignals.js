import { exitWith } from './setupError';

const STOP_DEADLINE_MS = 10_000;
// Windows sends SIGHUP when the window closes, and SIGBREAK for Ctrl-Break.
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGBREAK'];

/** Runs `stop` once when the process is asked to end, and then ends it. */
export function stopOnSignals(stop) {
  let stopping;
  const onSignal = () => {
    stopping ??= stop().then(() => process.exit(0), exitWith);
    setTimeout(() => process.exit(1), STOP_DEADLINE_MS);
  };
  SIGNALS.forEach(signal => process.on(signal, onSignal));
}
