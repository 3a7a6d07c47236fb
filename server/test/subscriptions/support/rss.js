/** An episode's `<item>`. Later numbers came out later. */
export const episode = (
  number,
  {
    guid = `id-${number}`,
    url = `/${number}.mp3`,
    title = `Episode ${number}`,
    type = 'audio/mpeg',
    more = '',
  } = {},
) => `
  <item>
    <title>${title}</title>
    <guid>${guid}</guid>
    <pubDate>${new Date(Date.UTC(2015, 0, number, 12)).toUTCString()}</pubDate>
    <enclosure url="${url}" type="${type}"/>
    ${more}
  </item>`;

/** A feed of these items, and of any other tags among them. */
export const rss = (...parts) => `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd">
  <channel><title>Slack Water</title>${parts.join('')}</channel>
</rss>`;
