/**
 * An error that is the folder's fault, with a message for the owner. It is known
 * by a mark, since an error loses its class on the way out of a child process.
 */
export const importProblem = message =>
  Object.assign(new Error(message), { isImportProblem: true });

export const READER_STOPPED =
  'The process that reads the folder was stopped. The server may have run out of memory. Try again.';
