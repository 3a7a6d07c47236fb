import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { allowedFor } from '../access/visibility';
import { Repository } from '../core/repository';
import { CHOICES } from './choices.sql';

const MAX_CHOICES = 50;

@Injectable()
export class EditorRepository extends Repository {
  async choices(viewer, { rule, ...wanted }) {
    const rows = await this.db.many(
      CHOICES[rule](viewer, { ...wanted, limit: MAX_CHOICES + 1 }),
    );
    return {
      choices: rows.slice(0, MAX_CHOICES),
      hasMore: rows.length > MAX_CHOICES,
    };
  }

  /** The names of items by their ids and, for an owner, of sources, playlists and profiles. */
  async names(viewer, ids) {
    const rows = await this.db.many(sql`
      select id, title as name from items i
      where id = any(${ids}) and ${allowedFor(viewer)}
      union all
      select id, name from (
        select id, name from sources
        union all select id, name from playlists
        union all select id, name from profiles
      ) others where id = any(${ids}) and ${viewer.profile.isOwner}`);
    return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
  }
}
