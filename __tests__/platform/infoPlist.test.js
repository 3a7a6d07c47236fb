import { readFileSync } from 'node:fs';
import { HOME_NAME } from '../../contract/pairing';

const plist = readFileSync(
  require.resolve('../../ios/Porchlight/Info.plist'),
  'utf8',
);

const [, choices] = /\((.+)\)/.exec(HOME_NAME.source);
const homeDomains = choices.replaceAll('\\', '').split('|');

// iOS counts `.local` as the local network by itself.
test.each(homeDomains.filter(domain => domain !== 'local'))(
  'iOS allows the plain HTTP that the app speaks to a name in .%s',
  domain => expect(plist).toContain(`<key>${domain}</key>`),
);
