import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import sql, { raw } from 'sql-template-tag';
import { extract } from 'tar';
import { standInYoutube } from '../../../dev/feeds/startFeeds';
import {
  releasedFile,
  releasedText,
} from '../../../test/released/readReleased';
import { withDatabase } from '../backup/support';
import { scratchFolder } from '../support/scratch';
import { prepareServer } from '../support/testServer';

const MEDIA_FOLDER_THEN = '/srv/media';

export const recorded = JSON.parse(releasedText('answers.json'));

const unpack = (name, cwd) => extract({ file: releasedFile(name), cwd });

/** Puts a released database and the data folder where a server's `settings` say. */
export const releasedDatabase = name => async settings => {
  await withDatabase(settings, async db => {
    await db.run(raw(releasedText(name)));
    // A database that has been in use has statistics, which a dump leaves out.
    await db.run(sql`analyze public.items, public.subscriptions`);
  });
  await unpack('data-folder.tar.gz', settings.dataDir);
};

async function bringMedia(settings) {
  const folder = scratchFolder();
  await unpack('media.tar.gz', folder);
  await withDatabase(settings, db =>
    db.run(sql`
      update sources set location = location || jsonb_build_object(
        'path', replace(location ->> 'path', ${MEDIA_FOLDER_THEN}, ${folder}))
      where location ? 'path'`),
  );
}

/** Today's server, on the day of the recording, with what `fill(settings)` put there. */
export async function startUpgradedServer(fill) {
  const server = await prepareServer(standInYoutube('http://127.0.0.1'));
  await fill(server.settings);
  await bringMedia(server.settings);
  server.clock.advance(Date.parse(recorded.recordedAt) - Date.now());
  await server.switchOn();
  return server;
}

/** An answer without the fields that the `earlier` one lacks, since the API may add some. */
export function withoutNewFields(answer, earlier) {
  if (Array.isArray(answer) && Array.isArray(earlier)) {
    return answer.map((entry, at) => withoutNewFields(entry, earlier[at]));
  }
  if (isPlainObject(answer) && isPlainObject(earlier)) {
    return mapValues(earlier, (old, key) => withoutNewFields(answer[key], old));
  }
  return answer;
}
