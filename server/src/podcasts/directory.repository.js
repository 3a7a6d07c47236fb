import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../core/database';
import { SealedAddressesService } from '../subscriptions/sealing/sealedAddresses.service';

@Injectable()
@Dependencies(Database, SealedAddressesService)
export class DirectoryRepository {
  constructor(db, addresses) {
    this.db = db;
    this.addresses = addresses;
  }

  /** `{ url, isFromHome }`: its address or null, and whether that was typed at home. */
  async read() {
    const { url, isFromHome } = await this.db.one(sql`
      select podcast_directory_url as url, is_directory_from_home as is_from_home
      from server_settings`);
    return { url: this.addresses.openUrl(url), isFromHome };
  }

  save({ url, isFromHome }) {
    return this.db.run(sql`
      update server_settings set is_directory_from_home = ${isFromHome},
        podcast_directory_url = ${this.addresses.sealUrl(url)}`);
  }
}
