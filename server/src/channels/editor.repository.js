import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { allowedFor } from '../access/visibility';
import { Repository } from '../core/repository';
import { CHOICES } from './choices.sql';

const MAX_CHOICES = 50;

@Injectable()
export class EditorRepository extends Repository {
  async choices(viewer, { rule, q }) {
    const rows = await this.db.many(
      CHOICES[rule](viewer, { q, limit: MAX_CHOICES + 1 }),
    );
    return {
      choices: rows.slice(0, MAX_CHOICES),
      hasMore: rows.length > MAX_CHOICES,
    };
  }

  /** The names of items and sources, by id. */
  async names(viewer, ids) {
    const rows = await this.db.many(sql`
      select id, title as name from items i
      where id = any(${ids}) and ${allowedFor(viewer)}
      union all select id, name from sources where id = any(${ids})`);
    return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
  }
}
