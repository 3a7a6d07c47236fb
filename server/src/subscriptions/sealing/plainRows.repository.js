import { Dependencies, Injectable } from '@nestjs/common';
import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import sql from 'sql-template-tag';
import { Database } from '../../core/database';
import { hashOfName } from '../../fetching/addresses';
import { typedBy } from '../../fetching/targets';
import { SealedAddressesService } from './sealedAddresses.service';

const ROWS_AT_ONCE = 1000;
// What is sealed has no colon in it.
const PLAIN_ADDRESS = '%://%';

/**
 * Seals the addresses that the first release stored plain. A migration can't,
 * since the key is not in the database.
 */
@Injectable()
@Dependencies(Database, SealedAddressesService)
export class PlainRowsRepository {
  constructor(db, addresses) {
    this.db = db;
    this.addresses = addresses;
  }

  onModuleInit() {
    return this.sealAll();
  }

  sealAll() {
    return this.db.transaction(async queries => {
      const subscriptions = await queries.many(
        sql`select * from subscriptions where source_url like ${PLAIN_ADDRESS}`,
      );
      for (const subscription of subscriptions) {
        await this.#sealSubscription(queries, subscription);
        await this.#sealItems(queries, subscription.id);
      }
      if (subscriptions.length > 0) {
        // PostgreSQL's statistics hold samples of the plain addresses.
        await queries.run(sql`analyze subscriptions, items`);
      }
      await this.#sealDirectory(queries);
    });
  }

  /** Where it was typed is not known, and a feed at home must go on working. */
  #sealSubscription(queries, plain) {
    const { homeOrigins } = typedBy({ isAtHome: true }, plain);
    const identities = plain.identities.map(hashOfName);
    const { id, sourceUrl, guideUrl, listedAt, state } =
      this.addresses.sealSubscription(plain);
    return queries.run(sql`
      update subscriptions set source_url = ${sourceUrl}, guide_url = ${guideUrl},
        listed_at = ${listedAt}, state = ${JSON.stringify(state)},
        identities = ${identities}, home_origins = ${homeOrigins}
      where id = ${id}`);
  }

  async #sealItems(queries, subscriptionId) {
    const items = await queries.many(sql`
      select id, feed_entry, artwork from items where subscription_id = ${subscriptionId}`);
    for (const batch of chunk(items, ROWS_AT_ONCE)) {
      const rows = JSON.stringify(
        batch.map(({ id, feedEntry, artwork }) => ({
          id,
          ...this.addresses.sealItem(feedEntry, mapValues(artwork, 'url')),
        })),
      );
      await queries.run(sql`
        update items set feed_entry = sealed."feedEntry", artwork = sealed.artwork
        from json_to_recordset(${rows}) as sealed (id uuid, "feedEntry" jsonb, artwork jsonb)
        where items.id = sealed.id`);
    }
  }

  async #sealDirectory(queries) {
    const plain = await queries.one(sql`
      select podcast_directory_url as url from server_settings
      where podcast_directory_url like ${PLAIN_ADDRESS}`);
    if (plain) {
      await queries.run(sql`
        update server_settings set is_directory_from_home = true,
          podcast_directory_url = ${this.addresses.sealUrl(plain.url)}`);
    }
  }
}
