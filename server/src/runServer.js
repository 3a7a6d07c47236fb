import { BackupOffersService } from './backup/backupOffers.service';
import { describeOffer } from './backup/describeOffer';
import { readSettings } from './core/config';
import { Log } from './core/log';
import { keepReturningFreedMemory } from './core/returnFreedMemory';
import { exitWith } from './core/setupError';
import { stopOnSignals } from './core/stopOnSignals';
import { surviveStrayErrors } from './core/surviveStrayErrors';
import { requireFfmpeg } from './ffmpeg/ffmpeg.service';
import { PairingService } from './pairing/pairing.service';
import { startServer } from './startServer';

async function offerBackup(offers) {
  const { offeredBackup, offerProblem } = await offers.offer();
  if (offerProblem) {
    console.log(offerProblem);
  }
  if (offeredBackup) {
    console.log(describeOffer(offeredBackup));
  }
}

async function explainFirstPairing(pairing) {
  const { hasEverPaired } = await pairing.describeFirstPairing();
  if (pairing.isTapOpen()) {
    console.log('For ten minutes, one phone at home can pair with a tap.');
  } else if (!hasEverPaired) {
    console.log('No phone has paired yet. Open the console to let one in.');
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
    keepReturningFreedMemory();
    console.log(`Porchlight is at ${server.url}`);
    console.log(
      `Its console, for this computer only, is at ${server.consoleUrl}`,
    );
    await explainFirstPairing(server.app.get(PairingService));
    offerBackup(server.app.get(BackupOffersService));
  } catch (error) {
    exitWith(error);
  }
}
