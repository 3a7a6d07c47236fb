import { createFetchToFile } from '../../../dev/preview/standIns/createFetchToFile';
import { createTransfers } from '../../../src/platform/createTransfers';

/**
 * The phone's own resume logic, on the fake disk and Node's `fetch`. Replace
 * `transfers.fetch` to answer requests without a server.
 */
export function createFakeTransfers(files) {
  const fetchToFile = createFetchToFile({
    openForWriting: files.openForWriting,
    fetch: (url, options) => transfers.fetch(url, options),
  });
  const transfers = { ...createTransfers({ files, fetchToFile }), fetch };
  return transfers;
}
