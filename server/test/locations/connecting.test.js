import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { BLOCK_BYTES } from '../../src/gateway/keptBlocks';
import { createHostedLocation } from '../../src/locations/hosted/createHostedLocation';
import { mediaWith } from '../scanner/support/mediaFolder';
import { startSite } from '../support/site';
import {
  NEEDS_RCLONE,
  SECRET,
  serveS3,
  serveWebdav,
  USER,
} from './support/rclone';
import { shareStudio } from './support/studio';

const listingOf = (name, size) => `<multistatus xmlns="DAV:">
  <response><href>/</href><propstat><prop><resourcetype><collection/></resourcetype></prop></propstat></response>
  <response><href>/${name}</href><propstat><prop><getcontentlength>${size}</getcontentlength></prop></propstat></response>
</multistatus>`;

const home = shareStudio();
const tryOut = place => home.owner.post('/sources/connection-test', place);

async function siteFor(t) {
  const site = await startSite();
  t.after(site.stop);
  return site;
}

describe('connecting to rclone', NEEDS_RCLONE, () => {
  let media;
  let dav;
  let bucket;
  const webdav = changes => ({ webdav: { ...dav.source.webdav, ...changes } });
  const s3 = changes => ({ s3: { ...bucket.source.s3, ...changes } });

  before(async () => {
    media = await mediaWith('Films/Harbour (2001).mp4');
    dav = await serveWebdav(media.root);
    bucket = await serveS3(media.root);
  });
  after(() => [dav, bucket].forEach(host => host?.stop()));

  const MISTAKES = {
    'a wrong password': [
      () => webdav({ password: 'no' }),
      /refused the name or password/,
    ],
    'a wrong folder': [
      () => dav.sourceAt('Flims'),
      /has nothing at that address/,
    ],
    'https on a plain port': [
      () => webdav({ url: dav.url.replace('http', 'https') }),
      /secure connection/,
    ],
    'a wrong key ID': [
      () => s3({ accessKeyId: 'nobody' }),
      /does not know that access key ID/,
    ],
    'a wrong secret': [
      () => s3({ secretAccessKey: 'no' }),
      /refused the secret access key/,
    ],
    'a missing key': [
      () => s3({ accessKeyId: '', secretAccessKey: '' }),
      /without an access key/,
    ],
    'a WebDAV address as the S3 endpoint': [
      () => s3({ endpoint: dav.url }),
      /Check the endpoint/,
    ],
    'a wrong bucket': [
      () => s3({ bucket: 'nothing' }),
      /no bucket of that name/,
    ],
  };
  for (const [mistake, [place, cause]] of Object.entries(MISTAKES)) {
    it(`names ${mistake}`, () => tryOut(place()).expect(422, cause));
  }

  it('adds nothing that fails the test', async () => {
    await home.owner
      .post('/sources', { type: 'movies', ...webdav({ password: 'no' }) })
      .expect(422);
    assert.deepEqual(await home.ask('/sources'), []);
  });

  it('says when a prefix holds nothing', () =>
    tryOut(bucket.sourceAt('Flims')).expect(200, { isEmpty: true }));

  it('takes an endpoint that ends in its bucket', () =>
    tryOut(s3({ endpoint: `${bucket.url}/Shelf/`, prefix: '/Films/' })).expect(
      200,
      { isEmpty: false },
    ));

  it('takes a password in any script', async t => {
    const host = await serveWebdav(media.root, 'clé-鍵');
    t.after(host.stop);
    await tryOut(host.source).expect(200);
  });

  it('hides a login that was pasted inside the address', async () => {
    const url = dav.url.replace(
      '//',
      `//${USER}:${encodeURIComponent(SECRET)}@`,
    );
    const source = await home.connect('movies', { webdav: { url } });
    assert.deepEqual(
      [source.webdav, source.counts],
      [{ url: dav.url }, { movie: 1 }],
    );
  });

  it('keeps the login when only the folder changes', async () => {
    const { id } = await home.connect('movies', dav.source);
    await home.owner
      .patch(`/sources/${id}`, { webdav: { url: `${dav.url}/Films` } })
      .expect(200);
  });

  it('never sends a stored login to another host', async t => {
    const { id } = await home.connect('movies', dav.source);
    const site = await siteFor(t);
    await home.owner
      .patch(`/sources/${id}`, { webdav: { url: site.url } })
      .expect(422);
    assert.equal(site.requests[0].headers.authorization, undefined);
  });

  it('refuses a folder inside another source', async () => {
    await home.connect('movies', bucket.source);
    await home.owner
      .post('/sources', { type: 'movies', ...bucket.sourceAt('Films') })
      .expect(409, /is inside/);
  });
});

describe('connecting to the wrong kind of host', () => {
  it('takes a web page for neither WebDAV nor an empty bucket', async t => {
    const site = await siteFor(t);
    const url = site.serve('/media/', '<html><body>Sign in</body></html>');
    site.serve('/media', '<html><body>Sign in</body></html>');

    await tryOut({ webdav: { url } }).expect(422, /not as a WebDAV folder/);
    await tryOut({ s3: { endpoint: site.url, bucket: 'media' } }).expect(
      422,
      /not as an S3 bucket/,
    );
  });

  it('names a server that cannot send ranges', async t => {
    const site = await siteFor(t);
    site.serve('/a.mp4', '0123456789');
    await tryOut({
      webdav: { url: site.serve('/', listingOf('a.mp4', 10)) },
    }).expect(422, /part of a file/);
  });

  it('follows no redirect to another address at home', async t => {
    const [site, other] = [await siteFor(t), await siteFor(t)];
    const url = site.serve('/', (request, response) =>
      response.redirect(307, other.url),
    );

    await tryOut({ webdav: { url } }).expect(
      422,
      /redirects to another address/,
    );
    assert.deepEqual(other.requests, []);
  });
});

describe('reading from another host', () => {
  const locationOf = ({ url }) =>
    createHostedLocation({ kind: 'webdav', url, login: {} });

  it('goes on where a dropped connection ended', async t => {
    const site = await siteFor(t);
    site.serve('/a', (request, response) => {
      const [{ start }] = request.range(10);
      response.status(206).set('Content-Range', `bytes ${start}-9/10`);
      response.set('Content-Length', 10 - start);
      response.write('0123456789'.slice(start, start + 4));
      dropConnection = () => response.destroy();
    });
    let dropConnection;
    let content = '';

    for await (const chunk of await locationOf(site).openStream('a')) {
      content += chunk;
      dropConnection();
    }
    assert.equal(content, '0123456789');
  });

  it('does not take an outage during a scan for a damaged file', async t => {
    const { root } = await mediaWith('Harbour.avi');
    const { size } = await fs.stat(path.join(root, 'Harbour.avi'));
    const site = await siteFor(t);
    const url = site.serve('/', listingOf('Harbour.avi', size));
    const sendFilm = (request, response) =>
      response.sendFile('Harbour.avi', { root });
    // Only ffprobe, through the gateway, asks for a whole block.
    site.serve('/Harbour.avi', (request, response) =>
      request.get('Range') === `bytes=0-${BLOCK_BYTES - 1}`
        ? response.sendStatus(503)
        : sendFilm(request, response),
    );
    await home.connect('movies', { webdav: { url } });
    assert.deepEqual(await home.titles('movie'), []);

    site.serve('/Harbour.avi', sendFilm);
    await home.rescan();
    assert.deepEqual(await home.titles('movie'), ['Harbour']);
  });

  it('never leaves its folder', async t => {
    const location = locationOf(await siteFor(t));
    await assert.rejects(location.openStream('../secret'), {
      code: 'EOUTSIDE',
    });
  });
});
