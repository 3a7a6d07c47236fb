/**
 * Logs a promise that fails with nobody waiting, where Node would end every
 * viewer's stream. graphile-worker leaves one if the database goes as a job ends.
 */
export function surviveStrayErrors(log) {
  process.on('unhandledRejection', err =>
    log.error({ err: Object(err) }, 'Background work failed'),
  );
}
