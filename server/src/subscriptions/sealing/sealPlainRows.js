import { LoginsService } from '../../locations/logins.service';
import { PlainRowsRepository } from './plainRows.repository';
import { SealedAddressesService } from './sealedAddresses.service';

/** Seals the addresses in an old backup's rows, while no server is running. */
export function sealPlainRows(database, keys) {
  const addresses = new SealedAddressesService(new LoginsService(keys));
  return new PlainRowsRepository(database, addresses).sealAll();
}
