const PLAIN_STAY_MS = 2500;
const UNDO_STAY_MS = 5000;

/** How long a toast stays on screen. */
export const stayMsOf = ({ undo }) => (undo ? UNDO_STAY_MS : PLAIN_STAY_MS);
