import { BackupsService } from './backup/backups.service';
import { describeOffer } from './backup/describeOffer';
import { readSettings } from './core/config';
import { Log } from './core/log';
import { exitWith } from './core/setupError';
import { stopOnSignals } from './core/stopOnSignals';
import { surviveStrayErrors } from './core/surviveStrayErrors';
import { requireFfmpeg } from './ffmpeg/ffmpeg';
import { startServer } from './startServer';

async function offerBackup(backups) {
  const offered = await backups.offer();
  if (offered) {
    console.log(describeOffer(offered));
  }
}

/** `npm run server`: the server in the foreground, set up by the environment. */
export async function runServer() {
  try {
    const settings = readSettings(process.env);
    await requireFfmpeg();
    const server = await startServer(settings);
    stopOnSignals(server.stop);
    surviveStrayErrors(server.app.get(Log));
    console.log(`Porchlight is at ${server.url}`);
    console.log(
      `Its console, for this computer only, is at ${server.consoleUrl}`,
    );
    offerBackup(server.app.get(BackupsService));
  } catch (error) {
    exitWith(error);
  }
}
