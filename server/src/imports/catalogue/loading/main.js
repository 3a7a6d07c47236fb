// The program that loads a catalogue for ImportWorkerService.
import os from 'node:os';
import floor from 'lodash/floor';
import workerpool from 'workerpool';
import { Database } from '../../../core/database';
import { DatabaseAwayError } from '../../../core/failures';
import { loadCatalogue } from './loadCatalogue';

os.setPriority(os.constants.priority.PRIORITY_LOW);

let reported = 0;

function report(fraction) {
  if (floor(fraction, 3) > reported) {
    reported = floor(fraction, 3);
    workerpool.workerEmit(reported);
  }
}

async function load({ databaseUrl, ...source }) {
  const database = new Database(databaseUrl, console);
  try {
    await loadCatalogue(database, source, report);
  } catch (error) {
    // An error loses its class on the way to the server.
    error.isDatabaseAway = error instanceof DatabaseAwayError;
    throw error;
  } finally {
    await database.close();
  }
}

workerpool.worker({ load });
