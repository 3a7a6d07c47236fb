import path from 'node:path';
import { formatCount } from '../../../contract/wording/formatText';
import { readSettings } from '../core/config';
import { exitWith, SetupError } from '../core/setupError';
import { restoreBackup } from './restoreBackup';

/** `npm run restore -- FILE`, set up by the same environment as the server. */
export async function runRestore() {
  try {
    const [file, ...others] = process.argv.slice(2);
    if (!file || others.length > 0) {
      throw new SetupError(
        'Name one backup: npm run restore -- path/to/backup.tar.gz',
      );
    }
    // npm runs a script in the project's folder, wherever it was typed.
    const typedIn = process.env.INIT_CWD ?? '';
    const { serverName, madeAt, lostPictureCount } = await restoreBackup(
      path.resolve(typedIn, file),
      readSettings(process.env),
    );
    console.log(
      `Restored "${serverName}" as it was on ${madeAt.toLocaleString()}. Start it with npm run server.`,
    );
    console.log(
      'Every phone waits until you confirm it, under Devices on the console or with npm run confirm.',
    );
    if (lostPictureCount > 0) {
      const lost = formatCount(lostPictureCount, 'imported picture');
      console.log(
        `This backup lacks ${lost}. If you have a newer one, put it in the same folder and restore again.`,
      );
    }
  } catch (error) {
    exitWith(error);
  }
}
