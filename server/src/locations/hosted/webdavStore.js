import minBy from 'lodash/minBy';
import { AuthType, createClient } from 'webdav';
import { hostError } from '../../core/locationErrors';
import { rangeHeaders } from '../../fetching/byteRanges';
import {
  guardedAgents,
  LEADS_INTO_HOME,
  LOGIN_IN_THE_CLEAR,
} from '../../fetching/homeGuard';

const IDLE_CONNECTION_MS = 5000;
const NO_SUCH_METHOD = [400, 405, 501];
const NOT_A_LISTING = /No root multistatus|Failed parsing directory/;

// The library sends each character as one byte, and servers expect UTF-8.
const asBytes = text => Buffer.from(text).toString('latin1');

const toEntry = ({ basename, type, size, lastmod }) => ({
  name: basename,
  isFolder: type === 'directory',
  size: size || 0,
  modifiedMs: Date.parse(lastmod) || 0,
});

/** A WebDAV folder, as a HostedLocation's store. */
export class WebdavStore {
  #client;

  constructor({ url, login: { username = '', password = '' } }) {
    this.url = new URL(url);
    this.#client = createClient(url, {
      // Auto goes on from Basic to Digest, but sends nothing without a password.
      authType: username && password ? AuthType.Auto : null,
      username: asBytes(username),
      password: asBytes(password),
      ...guardedAgents([url], {
        guardsLogin: true,
        keepAlive: true,
        timeout: IDLE_CONNECTION_MS,
      }),
    });
  }

  /** WebDAV gives a folder in one answer. */
  async listPage(folder, { signal }) {
    const found = await this.#client.getDirectoryContents(`/${folder}`, {
      includeSelf: true,
      signal,
    });
    // Behind a proxy the paths differ from ours, but the folder's own is the shortest.
    const self = minBy(found, ({ filename }) => filename.length);
    if (!folder && self?.type === 'file') {
      throw hostError('That address is a file. Enter that of its folder.');
    }
    return { entries: found.filter(entry => entry !== self).map(toEntry) };
  }

  get(path, { start, end, signal }) {
    return this.#client.customRequest(`/${path}`, {
      method: 'GET',
      headers: rangeHeaders({ start, end }),
      signal,
    });
  }

  reasonFor({ status, code, message }) {
    if (status === 401) {
      return 'refused the name or password';
    }
    if (code === LEADS_INTO_HOME) {
      return 'redirects to another address on the home network. Enter that address instead';
    }
    if (code === LOGIN_IN_THE_CLEAR) {
      return 'leads outside the home, where anyone on the way could read a password that is sent over http://. Use its https:// address';
    }
    const isOtherService =
      NO_SUCH_METHOD.includes(status) || NOT_A_LISTING.test(message);
    return isOtherService
      ? 'answers, but not as a WebDAV folder. Check the address'
      : null;
  }
}
