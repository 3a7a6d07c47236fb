/** A transfer that ended short. `outcome` and `status` are as in docs/platform.md. */
export class TransferError extends Error {
  constructor({ outcome, status }) {
    super(`The transfer ended as ${outcome}`);
    this.outcome = outcome;
    this.status = status;
  }
}

/** Runs one job of `platform.transfers` for an attempt, and rejects unless it completes. */
export async function transferFile(
  { platform, client, signal, allowCellular },
  job,
) {
  if (signal.aborted) {
    throw new TransferError({ outcome: 'cancelled' });
  }
  const url = client.addressOf(job.url);
  const { finished, cancel } = platform.transfers.start({
    ...job,
    url,
    allowCellular,
  });
  signal.addEventListener('abort', cancel);
  const result = await finished;
  signal.removeEventListener('abort', cancel);
  if (result.outcome !== 'complete') {
    throw new TransferError(result);
  }
}
