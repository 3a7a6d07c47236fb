import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import sql from 'sql-template-tag';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { failedStart } from '../support/failedStart';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import {
  backUp,
  changedCopy,
  environmentOf,
  everyRow,
  newComputer,
  profilesOf,
  RESTORE,
  rowsOf,
  withDatabase,
} from './support';

let old;
let file;

before(async () => {
  old = await startTestServer();
  await old.addViewer({ name: 'Marta' });
  file = path.join(scratchFolder(), 'backup.tar.gz');
  await fs.copyFile(await backUp(old), file);
});
after(() => old.stop());

const DAMAGE = {
  'cut short': bytes => bytes.subarray(0, bytes.length / 2),
  empty: () => '',
  'another kind of file': () => 'Milk, eggs, lamp oil',
  'overwritten in the middle': bytes => bytes.fill(0, 1500, 1510),
  'changed by one letter': bytes =>
    Buffer.from(
      gunzipSync(bytes).toString('latin1').replace('Marta', 'Marya'),
      'latin1',
    ),
};

for (const [how, damage] of Object.entries(DAMAGE)) {
  test(`a backup that is ${how} is refused, and nothing is written`, async t => {
    const computer = await newComputer(t);
    await assert.rejects(
      restoreBackup(await changedCopy(file, damage), computer),
      /is damaged/,
    );
    assert.deepEqual(await withDatabase(computer, everyRow), {});
    assert.deepEqual(await fs.readdir(computer.dataDir), []);
  });
}

test("a newer version's backup is refused", async t => {
  await old.db.run(
    sql`insert into migrations (name, run_on) values ('999_later', now())`,
  );
  t.after(() =>
    old.db.run(sql`delete from migrations where name = '999_later'`),
  );
  await assert.rejects(
    restoreBackup(await backUp(old), await newComputer(t)),
    /from a newer Porchlight/,
  );
});

test("the command refuses a running server's database, in one line", async () => {
  assert.deepEqual(
    await failedStart([RESTORE, file], environmentOf(old.settings)),
    {
      exitCode: 1,
      lines: [
        'That database is in use. Stop Porchlight, and any other program that has it open.',
      ],
    },
  );
});

test('a database that holds a household is never overwritten', async t => {
  const computer = await newComputer(t);
  await restoreBackup(file, computer);
  await rowsOf(computer, sql`delete from profiles where name = 'Marta'`);
  const { lines } = await failedStart([RESTORE, file], environmentOf(computer));
  assert.match(lines[0], /already holds the server/);
  assert.deepEqual(await profilesOf(computer), [{ name: 'Owner' }]);
});

test("another program's database is refused", async t => {
  const computer = await newComputer(t);
  await rowsOf(computer, sql`create table recipes (name text)`);
  const { lines } = await failedStart([RESTORE, file], environmentOf(computer));
  assert.match(lines[0], /another program's tables/);
});
