import dayjs from 'dayjs';
import { Router } from 'express';
import { generateOpml, generateRssFeed } from 'feedsmith';
import { paint, SIZES } from '../../samples/art/pictures';
import { encodeTrack } from '../../samples/media/encodeTrack';
import { madeOnDemand } from '../madeOnDemand';
import { PODCASTS } from '../shows/podcasts';

const lengthSecOf = number => 128 + 32 * (number % 3);

function feedOf(
  { title, author, genre, description, everyDays, episodes },
  home,
) {
  const itemOf = ([name, notes], place) => {
    const number = episodes.length - place;
    const daysAgo = place * everyDays + (everyDays % 3);
    return {
      title: name,
      guid: { value: `${title} ${number}`, isPermaLink: false },
      pubDate: dayjs().startOf('day').subtract(daysAgo, 'day').toDate(),
      description: `<p>${notes}</p><ul><li>Presented by ${author}</li><li>Music by Marlow and the Tides</li></ul>`,
      enclosures: [
        { url: `${home}/${number}.mp3`, type: 'audio/mpeg', length: 1 },
      ],
      itunes: { duration: lengthSecOf(number), episode: number },
    };
  };
  return generateRssFeed({
    title,
    description,
    itunes: {
      author,
      image: `${home}/cover.jpg`,
      categories: [{ text: genre }],
    },
    items: episodes.map(itemOf),
  });
}

/** Podcasts at /podcasts/<name>, a directory of them at /directory/search, and /podcasts.opml. */
export function servePodcasts({ router, url, dataDir }) {
  const send = madeOnDemand(dataDir);
  const shows = Object.entries(PODCASTS).map(([slug, podcast]) => ({
    ...podcast,
    slug,
    home: `${url}/podcasts/${slug}`,
  }));

  function routesOf(show) {
    const cover = async file =>
      (await paint({ ...show, credit: show.author }, SIZES.cover)).toFile(file);
    return Router()
      .get('/', (request, response) =>
        response.send(
          `<!doctype html><title>${show.title}</title><link rel="alternate" type="application/rss+xml" href="${show.home}/feed.xml">`,
        ),
      )
      .get('/feed.xml', (request, response) =>
        response.type('rss').send(feedOf(show, show.home)),
      )
      .get('/cover.jpg', (request, response) =>
        send(response, `${show.slug}.jpg`, cover),
      )
      .get(/^\/(\d)\.mp3$/, ({ params: { 0: number } }, response) => {
        const name = `${show.slug}-${number}.mp3`;
        const tune = { seed: name, durationSec: lengthSecOf(number) };
        return send(response, name, file =>
          encodeTrack(file, { tune, tags: {} }),
        );
      });
  }

  shows.forEach(show => router.use(`/podcasts/${show.slug}`, routesOf(show)));

  router.get('/podcasts.opml', (request, response) => {
    const outlines = shows.map(({ title, home }) => ({
      text: title,
      type: 'rss',
      xmlUrl: `${home}/feed.xml`,
    }));
    response.type('xml').send(generateOpml({ body: { outlines } }));
  });

  // With so few podcasts, every search finds them all, the matching ones first.
  router.get('/directory/search', ({ query: { term = '' } }, response) => {
    const matches = show =>
      JSON.stringify(show).toLowerCase().includes(term.toLowerCase());
    const results = shows
      .toSorted((a, b) => matches(b) - matches(a))
      .map(({ title, author, home }) => ({
        collectionName: title,
        artistName: author,
        feedUrl: `${home}/feed.xml`,
        artworkUrl600: `${home}/cover.jpg`,
      }));
    response.json({ resultCount: results.length, results });
  });
}
