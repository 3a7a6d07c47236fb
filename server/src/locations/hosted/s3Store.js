import querystring from 'node:querystring';
import { AwsClient } from 'aws4fetch';
import { decodeXML as unescapeXml } from 'entities';
import { XMLParser } from 'fast-xml-parser';
import { decodeXml } from '../../core/decodeText';

const PAGE_KEYS = 1000;
const NOT_A_LISTING = 'NotAListing';
const REDIRECTS = [301, 302, 307, 308];
const REFUSALS = [400, 401, 403];
const WRONG_REGION =
  'has that bucket in another region. Check the region and endpoint';

const REASON_BY_CODE = {
  InvalidAccessKeyId: 'does not know that access key ID',
  SignatureDoesNotMatch: 'refused the secret access key',
  NoSuchBucket: 'has no bucket of that name',
  AuthorizationHeaderMalformed: WRONG_REGION,
  IllegalLocationConstraintException: WRONG_REGION,
  PermanentRedirect: WRONG_REGION,
  RequestTimeTooSkewed: "disagrees about the time. Set the server's clock",
  [NOT_A_LISTING]: 'answers, but not as an S3 bucket. Check the endpoint',
};

// A name may look like a number, end in a space, or hold "&#39;".
const parser = new XMLParser({
  parseTagValue: false,
  processEntities: false,
  trimValues: false,
  isArray: name => name === 'Contents' || name === 'CommonPrefixes',
});

function readPage(xml, prefix) {
  const page = parser.parse(xml).ListBucketResult;
  const hasMore = page?.IsTruncated === 'true';
  const lacksSizes = page?.Contents?.some(({ Size }) => !/^\d+$/.test(Size));
  if (!page || lacksSizes || (hasMore && !page.NextContinuationToken)) {
    throw Object.assign(new Error('Not a listing'), { code: NOT_A_LISTING });
  }
  const nameIn = key => unescapeXml(key).slice(prefix.length);
  const folders = (page.CommonPrefixes ?? []).map(({ Prefix }) => ({
    name: nameIn(Prefix).replace(/\/$/, ''),
    isFolder: true,
  }));
  const files = (page.Contents ?? []).map(({ Key, Size, LastModified }) => ({
    name: nameIn(Key),
    size: Number(Size),
    modifiedMs: Date.parse(LastModified) || 0,
  }));
  return {
    entries: [...folders, ...files],
    cursor: hasMore ? unescapeXml(page.NextContinuationToken) : null,
  };
}

/** Dashboards give an endpoint bare, or with the bucket in its host or path. */
function bucketUrl(endpoint, bucket) {
  const { origin, hostname, pathname } = new URL(endpoint);
  const labels = hostname.split('.');
  const base = pathname.replace(/\/$/, '');
  const namesBucket =
    (labels.length > 3 && labels[0] === bucket) || base.endsWith(`/${bucket}`);
  return new URL(origin + (namesBucket ? `${base}/` : `${base}/${bucket}/`));
}

/** The keys under a prefix of an S3 bucket, as a HostedLocation's store. */
export class S3Store {
  isBucket = true;
  #signer;
  #root;

  constructor({ endpoint, region, bucket, prefix, login }) {
    const { accessKeyId, secretAccessKey = '' } = login;
    this.url = bucketUrl(endpoint, bucket);
    // A public bucket needs no key.
    this.#signer =
      accessKeyId &&
      new AwsClient({ service: 's3', region, accessKeyId, secretAccessKey });
    this.#root = prefix ? `${prefix}/` : '';
  }

  async listPage(folder, { cursor, isDeep, signal }) {
    const prefix = this.#root + (folder ? `${folder}/` : '');
    const query = querystring.stringify({
      'list-type': 2,
      'max-keys': PAGE_KEYS,
      ...(!isDeep && { delimiter: '/' }),
      ...(prefix && { prefix }),
      ...(cursor && { 'continuation-token': cursor }),
    });
    const response = await this.#request(`?${query}`, { signal });
    return readPage(decodeXml(await response.bytes()), prefix);
  }

  get(path, { start, end, signal }) {
    const key = (this.#root + path)
      .split('/')
      .map(encodeURIComponent)
      .join('/');
    return this.#request(key, {
      headers: { Range: `bytes=${start}-${end}` },
      signal,
    });
  }

  reasonFor({ status, code }, { isTop }) {
    if (Object.hasOwn(REASON_BY_CODE, code)) {
      return REASON_BY_CODE[code];
    }
    if (isTop && REFUSALS.includes(status)) {
      return this.#signer
        ? "won't list that bucket for this key. Check the endpoint and the key's permissions"
        : "won't list that bucket without an access key";
    }
    return REDIRECTS.includes(status)
      ? 'redirects elsewhere. Check the endpoint and region'
      : null;
  }

  async #request(address, { headers, signal }) {
    const url = this.url.href + address;
    const signed = this.#signer
      ? await this.#signer.sign(url, { headers })
      : { headers };
    const response = await fetch(url, {
      headers: signed.headers,
      redirect: 'manual',
      signal,
    });
    if (!response.ok) {
      const code = /<Code>(\w+)</.exec(await response.text())?.[1];
      throw Object.assign(new Error('Refused'), {
        status: response.status,
        code,
      });
    }
    return response;
  }
}
