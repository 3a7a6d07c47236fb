import { Dependencies } from '@nestjs/common';
import { Database } from './database';

/** Gives a repository its `db`: the database from Nest, or a transaction. */
@Dependencies(Database)
export class Repository {
  constructor(db) {
    this.db = db;
  }
}
