import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { shownArtwork } from './shownArtwork';

const PICTURED = sql`
  i.id, i.kind, i.source_id, i.subscription_id, i.people, i.thumbhash_of,
  i.blank_frames, i.artwork, i.imported_artwork, i.chosen_artwork`;

const withShownArtwork = row => ({ ...row, artwork: shownArtwork(row) });

@Injectable()
export class ArtworkRepository extends Repository {
  async find(itemId) {
    const [item = null] = await this.#pictured(
      sql`select ${PICTURED} from items i where i.id = ${itemId}`,
    );
    return item;
  }

  /** The item, with its series or album. */
  findWithParent(itemId) {
    return this.#pictured(sql`
      select ${PICTURED}, i.artists
      from items child join items i on i.id in (child.id, child.parent_id)
      where child.id = ${itemId}`);
  }

  findArtists(sourceId, matchKeys) {
    return this.#pictured(sql`
      select ${PICTURED} from items i
      where i.source_id = ${sourceId} and i.kind = 'artist'
        and i.match_key = any(${matchKeys})`);
  }

  fileAt(sourceId, path) {
    return this.db.one(sql`
      select id, source_id, path, revision from files
      where source_id = ${sourceId} and path = ${path} and not missing`);
  }

  /** The first file of an item, or of a series' earliest episode. */
  firstFileOf(itemId) {
    return this.db.one(sql`
      select f.id, f.source_id, f.path, f.revision, v.item_id
      from items i
      join versions v on v.item_id = i.id
      join files f on f.version_id = v.id and not f.missing
      where i.id = ${itemId} or (i.parent_id = ${itemId} and i.kind = 'episode')
      order by i.season = 0, i.season, i.episode, f.part_no
      limit 1`);
  }

  saveThumbhash(itemId, thumbhash, revision) {
    return this.db.run(sql`
      update items set thumbhash = ${thumbhash}, thumbhash_of = ${revision}
      where id = ${itemId}`);
  }

  saveBlankFrames(itemId, revisions) {
    return this.db.run(
      sql`update items set blank_frames = ${revisions} where id = ${itemId}`,
    );
  }

  /** Sets the owner's picture, or with null clears it. Gives the one it replaced. */
  async choose(itemId, role, picture) {
    const row = await this.db.one(sql`
      update items set chosen_artwork = jsonb_strip_nulls(
        items.chosen_artwork || ${JSON.stringify({ [role]: picture })}::jsonb
      )
      from (
        select id, chosen_artwork from items where id = ${itemId} for update
      ) earlier
      where items.id = earlier.id
      returning earlier.chosen_artwork -> ${role}::text as replaced`);
    return row?.replaced;
  }

  async #pictured(query) {
    const rows = await this.db.many(query);
    return rows.map(withShownArtwork);
  }
}
