import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../../core/repository';
import { fingerprintOf } from './fingerprint';

// Claiming and removing take turns, so that no file goes just as it is asked for.
const TAKE_TURN = sql`select pg_advisory_xact_lock(hashtext('download_claims'))`;

@Injectable()
export class PreparedRepository extends Repository {
  /** The row for a version and a plan, which `isNew` if it had to be added. */
  claim({ deviceId, profile }, { itemId, version, plan }, now) {
    const fingerprint = fingerprintOf(version, plan);
    return this.db.transaction(async db => {
      await db.run(TAKE_TURN);
      const addedCount = await db.run(sql`
        insert into prepared_downloads (fingerprint, item_id, version_id, plan)
        values (${fingerprint}, ${itemId}, ${version.id}, ${plan})
        on conflict (fingerprint) do nothing`);
      const row = await db.one(sql`
        select * from prepared_downloads where fingerprint = ${fingerprint}`);
      await db.run(sql`
        insert into download_claims (prepared_id, device_id, profile_id, asked_at)
        values (${row.id}, ${deviceId}, ${profile.id}, ${now})
        on conflict (prepared_id, device_id, profile_id)
        do update set asked_at = excluded.asked_at`);
      return { ...row, isNew: addedCount > 0 };
    });
  }

  dropClaim({ deviceId, profile }, id) {
    return this.db.run(sql`
      delete from download_claims
      where prepared_id = ${id}
        and device_id = ${deviceId} and profile_id = ${profile.id}`);
  }

  /** Removes the rows that nobody has asked for since a time. */
  removeUnwanted(since) {
    return this.db.transaction(async db => {
      await db.run(TAKE_TURN);
      await db.run(sql`
        delete from prepared_downloads p
        where not exists (
          select from download_claims c
          where c.prepared_id = p.id and c.asked_at >= ${since}
        )`);
    });
  }

  all() {
    return this.db.many(
      sql`select * from prepared_downloads order by created_at`,
    );
  }

  find(id) {
    return this.db.one(sql`select * from prepared_downloads where id = ${id}`);
  }

  saveProgress(id, { segmentsMade, bytesMade, fractionMade }) {
    return this.db.run(sql`
      update prepared_downloads
      set segments_made = ${segmentsMade}, bytes_made = ${bytesMade},
        fraction_made = ${fractionMade}
      where id = ${id}`);
  }

  markReady(id) {
    return this.db.run(sql`
      update prepared_downloads set is_ready = true, fraction_made = 1
      where id = ${id}`);
  }

  markFailed(id, problem) {
    return this.db.run(
      sql`update prepared_downloads set problem = ${problem} where id = ${id}`,
    );
  }

  remove(id) {
    return this.db.run(sql`delete from prepared_downloads where id = ${id}`);
  }
}
