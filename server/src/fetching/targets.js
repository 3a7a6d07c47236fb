import omitBy from 'lodash/omitBy';

const isLogin = (_, name) => /^(authorization|cookie|host)$/i.test(name);

const typedUrlsOf = ({ sourceUrl, guideUrl, listedAt }) =>
  [listedAt ?? sourceUrl, guideUrl].filter(Boolean);

/**
 * A source with its `homeOrigins`, the sites that may be on the home network.
 * One that is typed from away has none.
 */
export const typedBy = ({ isAtHome }, source) => ({
  ...source,
  homeOrigins: isAtHome
    ? typedUrlsOf(source).map(url => new URL(url).origin)
    : [],
});

/** What the Fetcher opens for an address of a subscription, by default its own. */
export const targetOf = (source, url = source.sourceUrl, headers = {}) => ({
  url,
  typedUrls: typedUrlsOf(source),
  homeOrigins: source.homeOrigins ?? [],
  headers,
});

/** The target of an address that another led to. A login stays with its own site. */
export function foundTarget(target, url) {
  const isSameSite = URL.parse(url)?.origin === new URL(target.url).origin;
  return {
    ...target,
    url,
    headers: isSameSite ? target.headers : omitBy(target.headers, isLogin),
  };
}
