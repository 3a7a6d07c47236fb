import { readSettings } from '../core/config';
import { Database } from '../core/database';
import { databaseSetupError } from '../core/migrate';
import { exitWith, SetupError } from '../core/setupError';
import { DevicesRepository } from './devices.repository';

const ADVICE = [
  'These phones wait. Confirm only those that the household still has.',
  "PINs and limits are those of the backup's day, so set any later ones again before you confirm a child's device.",
].join('\n');

function printList(waiting) {
  console.log(waiting.length > 0 ? ADVICE : 'No phone is waiting.');
  for (const { id, name, createdAt, lastSeenAt } of waiting) {
    // The quoting keeps a phone's name from steering the terminal.
    const quotedName = JSON.stringify(name);
    console.log(
      `\n${quotedName}, paired on ${createdAt.toLocaleDateString()}, last seen on ${lastSeenAt.toLocaleString()}`,
    );
    console.log(`  npm run confirm -- ${id}`);
  }
}

async function listOrConfirm(devices, ids) {
  const all = await devices.list().catch(error => {
    throw databaseSetupError(error);
  });
  const waiting = all.filter(device => device.isWaiting);
  if (ids.length === 0) {
    printList(waiting);
    return;
  }
  const nameOf = id => waiting.find(device => device.id === id)?.name;
  const unknownId = ids.find(id => !nameOf(id));
  if (unknownId !== undefined) {
    throw new SetupError(
      `No waiting phone has the id ${unknownId}. See the list with: npm run confirm`,
    );
  }
  for (const id of ids) {
    await devices.confirm(id);
    console.log(`Confirmed ${JSON.stringify(nameOf(id))}.`);
  }
}

/** `npm run confirm` lists the phones that wait, and with their ids lets them in. */
export async function runConfirm() {
  try {
    const { databaseUrl } = readSettings(process.env);
    const database = new Database(databaseUrl, console);
    await listOrConfirm(new DevicesRepository(database), process.argv.slice(2));
    await database.close();
  } catch (error) {
    exitWith(error);
  }
}
