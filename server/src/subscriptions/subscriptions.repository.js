import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { kindsWhere } from '../../../contract/kinds';
import { visibleTo } from '../access/visibility';
import { Database } from '../core/database';
import { SealedAddressesService } from './sealing/sealedAddresses.service';

const PLAYABLE_KINDS = kindsWhere(kind => kind.subscription && kind.plays);
const KINDS_THAT_STAND_FOR_ONE = kindsWhere(kind => kind.isWholeSubscription);

@Injectable()
@Dependencies(Database, SealedAddressesService)
export class SubscriptionsRepository {
  constructor(db, addresses) {
    this.db = db;
    this.addresses = addresses;
  }

  all() {
    return this.#many(sql`
      select * from subscriptions where removed_at is null order by checked_at`);
  }

  /** The removed subscriptions, the latest first. Every other method leaves them out. */
  removed() {
    return this.#many(sql`
      select * from subscriptions where removed_at is not null order by removed_at desc`);
  }

  find(id) {
    return this.#one(sql`
      select * from subscriptions where id = ${id} and removed_at is null`);
  }

  findKnownAs(type, identities) {
    return this.#one(sql`
      select * from subscriptions
      where type = ${type} and identities && ${identities} and removed_at is null
      order by created_at`);
  }

  /** All of them or the one with `id`, each with what the viewer may see of it. */
  seenBy(viewer, id = null) {
    const itemsOf = kinds => sql`
      from items i
      where i.subscription_id = s.id and i.kind = any(${kinds})
        and ${visibleTo(viewer)}`;
    return this.#many(sql`
      select s.*,
        (select count(*) ${itemsOf(PLAYABLE_KINDS)}) as item_count,
        (select i.id ${itemsOf(KINDS_THAT_STAND_FOR_ONE)} limit 1) as item_id
      from subscriptions s where s.id = coalesce(${id}, s.id) and removed_at is null
      order by sort_key(s.title), s.id`);
  }

  add(source) {
    const { type, title, isNamedByOwner, identities, homeOrigins } = source;
    const { sourceUrl, guideUrl, listedAt } =
      this.addresses.sealSubscription(source);
    return this.#one(sql`
      insert into subscriptions
        (type, title, is_named_by_owner, source_url, guide_url, listed_at,
          identities, home_origins)
      values (
        ${type}, ${title}, ${isNamedByOwner}, ${sourceUrl}, ${guideUrl},
        ${listedAt}, ${identities}, ${homeOrigins}
      )
      returning *`);
  }

  noteRefresh(subscription, at) {
    const { id, title, isNamedByOwner, identities, homeOrigins } = subscription;
    const { sourceUrl, guideUrl, listedAt, state } =
      this.addresses.sealSubscription(subscription);
    return this.db.run(sql`
      update subscriptions set title = ${title}, is_named_by_owner = ${isNamedByOwner},
        source_url = ${sourceUrl}, guide_url = ${guideUrl}, listed_at = ${listedAt},
        identities = ${identities}, home_origins = ${homeOrigins},
        state = ${JSON.stringify(state)},
        error = null, refreshed_at = ${at}, checked_at = ${at}
      where id = ${id}`);
  }

  noteFailure(id, error, at) {
    return this.db.run(sql`
      update subscriptions set error = ${error}, checked_at = ${at} where id = ${id}`);
  }

  /** Deletes a subscription that has no items yet. */
  discard(id) {
    return this.db.run(sql`delete from subscriptions where id = ${id}`);
  }

  async #many(query) {
    const rows = await this.db.many(query);
    return rows.map(row => this.addresses.openSubscription(row));
  }

  async #one(query) {
    const [subscription = null] = await this.#many(query);
    return subscription;
  }
}
