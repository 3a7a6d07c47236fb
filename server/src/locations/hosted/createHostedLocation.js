import { HostedLocation } from './hostedLocation';
import { S3Store } from './s3Store';
import { WebdavStore } from './webdavStore';

const STORE_BY_KIND = { webdav: WebdavStore, s3: S3Store };

export function createHostedLocation(settings) {
  const Store = STORE_BY_KIND[settings.kind];
  return new HostedLocation(new Store(settings), settings);
}
