import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';

const toBytes = hashes => Buffer.from(hashes.buffer);

const toHashes = bytes => new Int32Array(new Uint8Array(bytes).buffer);

@Injectable()
export class IntrosRepository extends Repository {
  /** The soundprints of the nearest other episodes in a version's season. */
  async neighboursOf(versionId, limit) {
    const rows = await this.db.many(sql`
      select s.*
      from versions own_version
      join items own on own.id = own_version.item_id
      join items other on other.parent_id = own.parent_id
        and other.season is not distinct from own.season and other.id <> own.id
      join versions v on v.item_id = other.id
      join soundprints s on s.version_id = v.id
      where own_version.id = ${versionId}
      order by abs(other.episode - own.episode), other.match_key desc
      limit ${limit}`);
    return rows.map(row => ({
      ...row,
      opening: toHashes(row.opening),
      closing: toHashes(row.closing),
    }));
  }

  /** Replaces a version's soundprint and all that was found with the old one. */
  saveSoundprint(soundprint, sharedThemes) {
    const { versionId, durationSec, opening, closing, closingStartSec } =
      soundprint;
    return this.db.transaction(async db => {
      await db.run(
        sql`delete from soundprints where version_id = ${versionId}`,
      );
      await db.run(sql`
        insert into soundprints
          (version_id, duration_sec, opening, closing, closing_start_sec)
        values (${versionId}, ${durationSec}, ${toBytes(opening)},
          ${toBytes(closing)}, ${closingStartSec})`);
      await db.run(sql`
        insert into shared_themes (version_id, other_version_id, intro, credits)
        select * from jsonb_to_recordset(${JSON.stringify(sharedThemes)})
          as found ("versionId" uuid, "otherId" uuid, intro jsonb, credits jsonb)`);
    });
  }

  /**
   * `[{ versionId, itemId, comparisons: [{ intro, credits }] }]` for those of the
   * versions that still have a file, with one comparison for each other episode.
   */
  comparisonsOf(versionIds) {
    return this.db.many(sql`
      select v.id as version_id, v.item_id, array(
        select distinct on (other.item_id)
          jsonb_build_object('intro', t.intro, 'credits', t.credits)
        from shared_themes t
        join versions other on other.id = t.other_version_id
        where t.version_id = v.id
        order by other.item_id, t.intro is null, t.credits is null
      ) as comparisons
      from versions v
      where v.id = any(${versionIds}::uuid[])
        and exists (select from files where version_id = v.id and not missing)`);
  }

  saveMarkers(versionId, { introStartSec, introEndSec, creditsStartSec }) {
    return this.db.run(sql`
      update versions
      set intro_start_sec = ${introStartSec}, intro_end_sec = ${introEndSec},
        credits_start_sec = ${creditsStartSec}
      where id = ${versionId}`);
  }
}
