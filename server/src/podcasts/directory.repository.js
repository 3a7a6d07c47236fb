import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../core/database';

@Injectable()
@Dependencies(Database)
export class DirectoryRepository {
  constructor(db) {
    this.db = db;
  }

  async address() {
    const row = await this.db.one(
      sql`select podcast_directory_url from server_settings`,
    );
    return row.podcastDirectoryUrl;
  }

  saveAddress(url) {
    return this.db.run(
      sql`update server_settings set podcast_directory_url = ${url}`,
    );
  }
}
