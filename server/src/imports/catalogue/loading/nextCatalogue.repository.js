import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import sql, { bulk } from 'sql-template-tag';
import { rethrowDatabaseError } from '../../../core/failures';

// A key has no tab or line break, but a title of punctuation alone keeps a backslash.
const copyLineOf = ({ titleId, voteCount, isMainTitle, key }) =>
  `${titleId}\t${voteCount}\t${isMainTitle}\t${key.replaceAll('\\', '\\\\')}\n`;

/**
 * Builds a catalogue beside the one in use. `db` is one transaction, so a load that
 * fails or is killed leaves nothing behind.
 */
export class NextCatalogueRepository {
  constructor(db) {
    this.db = db;
  }

  /** One core is to build the indexes, which leaves the others to playback. */
  create() {
    return this.db.run(sql`
      set local max_parallel_maintenance_workers = 0;
      create table next_catalogue_blocks (like catalogue_blocks including storage);
      create table next_catalogue_keys (like catalogue_keys)`);
  }

  addBlocks(blocks) {
    const rows = blocks.map(({ number, file, groups, lines }) => [
      number,
      file,
      groups,
      lines,
    ]);
    return this.db.run(
      sql`insert into next_catalogue_blocks values ${bulk(rows)}`,
    );
  }

  /** Frozen rows can be searched in the index alone, without waiting for a vacuum. */
  addKeys(keys) {
    const copy = copyFrom('copy next_catalogue_keys from stdin (freeze)');
    return pipeline(
      [keys.map(copyLineOf).join('')],
      this.db.connection.query(copy),
    ).catch(rethrowDatabaseError);
  }

  indexBlocks() {
    return this.db.run(sql`
      create index next_catalogue_blocks_by_group on next_catalogue_blocks
        using gin (groups);
      analyze next_catalogue_blocks (file, groups)`);
  }

  indexKeys() {
    return this.db.run(sql`
      create index next_catalogue_keys_by_key on next_catalogue_keys (key)
        include (title_id, vote_count);
      analyze next_catalogue_keys`);
  }

  async putInUse(files) {
    await this.db.run(sql`
      drop table catalogue_blocks, catalogue_keys;
      alter table next_catalogue_blocks rename to catalogue_blocks;
      alter table next_catalogue_keys rename to catalogue_keys;
      alter index next_catalogue_blocks_by_group rename to catalogue_blocks_by_group;
      alter index next_catalogue_keys_by_key rename to catalogue_keys_by_key;
      delete from catalogue_files`);
    const rows = files.map(({ name, revision }) => [name, revision]);
    await this.db.run(sql`insert into catalogue_files values ${bulk(rows)}`);
  }
}
