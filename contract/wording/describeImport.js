// The server's console loads this file unbundled, so it can import no package.
import { aboutKind } from '../kinds';
import { formatCount, formatNumber, joinFacts } from './formatText';
import { isCatalogue, PRODUCT_NAMES } from './importProducts';

export const MOVING_QUESTION = 'Moving from another server?';

const STATE_LABELS = {
  reading: 'Reading',
  ready: 'Ready to import',
  importing: 'Importing',
  done: 'Imported',
  failed: 'Failed',
};

const STEPS = {
  reading: 'Reading the library',
  catalogue: "Loading IMDb's files",
  scanning: 'Waiting for the scan of your folders',
  matching: 'Matching your movies and series',
  details: 'Adding descriptions, genres and cast',
  history: "Bringing everyone's history",
  pictures: 'Copying posters and backdrops',
  portraits: 'Copying pictures of the cast',
  takingBack: 'Removing what it brought',
};

/** Why a file of the other server, or a title of ours, was not matched. */
export const MISS_REASONS = {
  noFile: 'Not in your folders',
  severalFiles: 'Several of your files could be this one',
  notInCatalogue: 'Not in the catalogue',
  doubtful: 'Waits for you to pick its match',
};

export const isImportBusy = ({ state }) =>
  state === 'reading' || state === 'importing';

export const isTakingBack = ({ progress }) => progress?.step === 'takingBack';

/** "Plex", or "IMDb catalogue". */
export const nameImport = ({ product }) =>
  isCatalogue(product)
    ? `${PRODUCT_NAMES[product]} catalogue`
    : PRODUCT_NAMES[product];

function countOfKind(count, kind) {
  const { name, plural } = aboutKind(kind);
  return formatCount(count, name, plural);
}

const describeCounts = (counts, field) =>
  joinFacts(
    ...counts.map(row => row[field] > 0 && countOfKind(row[field], row.kind)),
  );

/** "146 movies · 812 episodes", or nothing. */
export const describeMatched = ({ counts }) =>
  describeCounts(counts, 'matchedCount');

export const describeUnmatched = ({ counts }) =>
  describeCounts(counts, 'unmatchedCount');

/**
 * An import's state in words: `{ label, detail, isTrouble }`, and while it is
 * busy the `fraction` of its step that is done, which is null when unknown.
 */
export function describeImport(found) {
  const { state, problem, progress } = found;
  const label = isTakingBack(found) ? 'Taking back' : STATE_LABELS[state];
  if (isImportBusy(found)) {
    return {
      label,
      detail: STEPS[progress?.step] ?? 'Starting',
      fraction: progress?.fraction ?? null,
    };
  }
  if (state === 'failed') {
    return { label, detail: problem, isTrouble: true };
  }
  const detail = describeMatched(found);
  return detail
    ? { label, detail }
    : {
        label: state === 'ready' ? 'Preview' : label,
        detail: 'Nothing matched',
      };
}

/** "212 watched · 3 in progress · 14 favorites · 2 playlists", or nothing. */
const listHistory = account =>
  joinFacts(
    account.watchedCount > 0 && `${formatNumber(account.watchedCount)} watched`,
    account.resumeCount > 0 &&
      `${formatNumber(account.resumeCount)} in progress`,
    account.favoriteCount > 0 && formatCount(account.favoriteCount, 'favorite'),
    account.playlistCount > 0 && formatCount(account.playlistCount, 'playlist'),
  );

export const describeAccount = account => listHistory(account) || 'No history';

/** An account goes to a profile, by its id, or to one of these. */
export const NEW_PROFILE = 'new';
export const LEFT_OUT = 'leftOut';

const isSameName = (one, other) =>
  one.trim().toLowerCase() === other.trim().toLowerCase();

function suggestProfile(account, { accounts, startedAt }, profiles) {
  // Once an import has run, leaving an account out was a choice too.
  if (account.profileId || startedAt) {
    return account.profileId ?? LEFT_OUT;
  }
  const namesake = profiles.find(({ name }) => isSameName(name, account.name));
  if (namesake) {
    return namesake.id;
  }
  if (accounts.length === 1) {
    return profiles.find(profile => profile.isOwner)?.id ?? NEW_PROFILE;
  }
  return listHistory(account) ? NEW_PROFILE : LEFT_OUT;
}

/** Where each account should go, by the account's id. */
export const suggestProfiles = (found, profiles) =>
  Object.fromEntries(
    found.accounts.map(account => [
      account.id,
      suggestProfile(account, found, profiles),
    ]),
  );

export const REPEAT_LABEL = 'Repeat every day';

export const repeatHint = ({ product }) =>
  `Brings what is new in ${PRODUCT_NAMES[product]} while you use both servers.`;

/** What the owner is asked before an import is taken back. */
export function takeBackQuestion(found) {
  return {
    title: `Take back the ${nameImport(found)} import?`,
    message: isCatalogue(found.product)
      ? 'This removes the catalogue, and the genres, cast and scores that came from it. Your corrections and the files that you downloaded stay. Adult titles lose the age rating that it gave them.'
      : 'This removes the details, pictures, history, favorites and playlists that it brought. Profiles stay, and so do your corrections and whatever anyone has watched or changed here since. Its age ratings go too, which can change what a child sees.',
    confirmLabel: 'Take back',
    destructive: true,
  };
}

/** "146 movies and 13 series have no details", or nothing when all have some. */
export function describeMissingDetails({ movieCount, seriesCount }) {
  const bare = [
    movieCount > 0 && countOfKind(movieCount, 'movie'),
    seriesCount > 0 && countOfKind(seriesCount, 'series'),
  ].filter(Boolean);
  const verb = movieCount + seriesCount === 1 ? 'has' : 'have';
  return bare.length > 0 ? `${bare.join(' and ')} ${verb} no details` : '';
}

export const MISSING_DETAILS_HINT =
  'Search, channels and age limits need genres, cast and ratings.';

export const CATALOGUE_URL = 'https://datasets.imdbws.com/';

/** The three ways to give bare files their details. */
export const WAYS_TO_DETAILS = {
  server: {
    title: MOVING_QUESTION,
    summary:
      "Bring posters, details and everyone's history from Plex, Jellyfin, Emby or Kodi.",
    steps: [
      "Choose the other server's data folder, or a folder above it. It is only read, and the server can keep running.",
      'Check the preview. Nothing changes until you start the import.',
    ],
  },
  catalogue: {
    title: "Use IMDb's catalogue",
    summary:
      'Adds genres, cast, episode titles and scores, but no posters, descriptions or age ratings. It is free for personal use.',
    steps: [
      'Download the seven .tsv.gz files from datasets.imdbws.com.',
      "Put them in one folder on the server's computer, without unpacking them.",
      'Choose that folder here.',
    ],
  },
  nfo: {
    title: 'Add NFO files',
    summary:
      'Radarr, Sonarr or a tool such as tinyMediaManager can save posters, descriptions and age ratings beside your files.',
    steps: [
      'In Radarr and Sonarr, open Settings, then Metadata, and enable "Kodi (XBMC) / Emby".',
      'On their Movies or Series page, choose Update All to write the files.',
      'Porchlight reads them at its next scan.',
    ],
  },
};
