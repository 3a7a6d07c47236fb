import omitBy from 'lodash/omitBy';

const isLogin = (_, name) => /^(authorization|cookie|host)$/i.test(name);

/** What the Fetcher opens for an address of a subscription, by default its own. */
export const targetOf = (
  { sourceUrl, guideUrl, listedAt },
  url = sourceUrl,
  headers = {},
) => ({
  url,
  typedUrls: [listedAt ?? sourceUrl, guideUrl].filter(Boolean),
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
