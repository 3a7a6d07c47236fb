import { moodsOf } from '../genres';

const EMPTY_ITEM = {
  kind: null,
  matchKey: null,
  title: null,
  originalTitle: null,
  year: null,
  description: null,
  genres: [],
  moods: [],
  people: [],
  ageRating: null,
  minAge: null,
  collection: null,
  seriesTitle: null,
  season: null,
  episode: null,
  episodeEnd: null,
  artist: null,
  artists: [],
  album: null,
  discNo: null,
  trackNo: null,
  durationSec: null,
  hdr: false,
  takenAt: null,
  width: null,
  height: null,
  cameraMeta: null,
  folder: null,
  artwork: {},
  addedAt: null,
};

const isStated = value =>
  value !== null && value !== undefined && value.length !== 0;

/** An item with every field, each from the first of the accounts that states it. */
export function toItem(...accounts) {
  const item = { ...EMPTY_ITEM };
  for (const account of accounts.reverse()) {
    for (const field of Object.keys(account)) {
      if (field in item && isStated(account[field])) {
        item[field] = account[field];
      }
    }
  }
  const genreMoods = moodsOf(item.genres);
  item.hasNamedMoods = item.moods.some(mood => !genreMoods.includes(mood));
  item.moods = item.moods.length > 0 ? item.moods : genreMoods;
  item.artwork = Object.fromEntries(
    Object.entries(item.artwork).filter(([, picture]) => picture),
  );
  return item;
}
