import dns from 'node:dns';
import { syncBuiltinESMExports } from 'node:module';
import ipaddr from 'ipaddr.js';
import { startSite } from './site';

export const PUBLIC_HOST = '127.0.0.2';

/** A test's options where it uses `startPublicSite`. */
export const WITH_PUBLIC_SITE = {
  skip: process.platform === 'darwin' && 'macOS has one loopback address',
};

// It is only ever compared with ranges. Connections go to PUBLIC_HOST.
const IN_A_PUBLIC_RANGE = '11.0.0.2';

/** A site on a second loopback address, which counts as the internet during `test`. */
export async function startPublicSite(test) {
  const { process: read } = ipaddr;
  test.mock.method(ipaddr, 'process', address =>
    read.call(ipaddr, address === PUBLIC_HOST ? IN_A_PUBLIC_RANGE : address),
  );
  const site = await startSite(PUBLIC_HOST);
  test.after(site.stop);
  return site;
}

/** Answers DNS from `addressByName` during `test`. The test may change it. */
export function resolveNames(test, addressByName) {
  const { lookup } = dns;
  const install = replacement => {
    dns.lookup = replacement;
    syncBuiltinESMExports();
  };
  install((name, ...rest) => lookup(addressByName[name] ?? name, ...rest));
  test.after(() => install(lookup));
  return addressByName;
}
