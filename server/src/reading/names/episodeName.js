import dayjs from 'dayjs';
import { localClockTime } from '../clockTimes';
import { foldName } from '../text';
import { readDiscTitle } from './discTitles';
import { readMarker } from './episodeMarkers';
import { readEpisodeNumbers } from './episodeNumbers';
import { findExtrasFolder, readExtraSuffix } from './extras';
import { discNumberOf, isDiscFolder } from './folderNames';
import { withPlainDigits } from './numberWords';
import {
  AFTER_WHOLE_TITLE,
  beforeTags,
  describeTags,
  isAllTags,
} from './releaseTags';
import { readSeasonFolder } from './seasonFolders';
import { chooseSeries, readSeriesFolders } from './seriesName';
import { toWords } from './titles';
import { takePart } from './versions';

const TRAILING_BRACKETS = /(?:\s*\[[^\]]*\])+$/;
const RELEASE_GROUP = /-[A-Zi\d]{2,}$/;
// An anime's opening or ending without its credits.
const CLEAN_THEME =
  /(?<![a-z])(?:NC|(?:creditless|textless)[ _])(OP|ED|opening|ending)[ _]?(\d*)(?![a-z])/i;
const LAST_EPISODE_MARK = /^[ _]END(?=$|[ _][[(])/;
// Sonarr puts an anime's running number before the title, and the quality after.
const RUNNING_NUMBER = /^ - (\d{3}|1[0-4]\d\d)(?:-\d+)*(?= - )/;
const DVD_QUALITY = new RegExp(`${AFTER_WHOLE_TITLE} DVD(?: Proper)?$`);
const LONGEST_SEASON = 100;

function extraOfSeries(folders, title) {
  const series = chooseSeries(readSeriesFolders(folders), '', {});
  return {
    kind: 'extra',
    title,
    year: null,
    extraOf: series.title,
    owner: { kind: 'series', matchKey: series.matchKey, folder: series.folder },
  };
}

const isUnnumbered = stem =>
  !readEpisodeNumbers(stem, { seriesTitle: '', season: null });

function readExtra(folders, stem) {
  const marker = readMarker(stem);
  const extrasAt = findExtrasFolder(
    folders,
    (above, folder) =>
      !marker && above === folders.at(-2) && !readSeasonFolder(folder),
  );
  const isEpisode =
    extrasAt < 0 ||
    marker?.season === 0 ||
    (marker && foldName(marker.before) === foldName(folders[extrasAt]));
  if (!isEpisode) {
    return extraOfSeries(folders.slice(0, extrasAt), toWords(stem));
  }
  const [, theme, number] = CLEAN_THEME.exec(stem) ?? [];
  if (theme && !marker && folders.length > 0) {
    const title = /op/i.test(theme) ? 'Opening' : 'Ending';
    return extraOfSeries(folders, toWords(`${title} ${number}`));
  }
  // An episode may well be called "The Interview", so the word is not enough.
  const suffix = readExtraSuffix(stem);
  if (!suffix || folders.length === 0) {
    return null;
  }
  if (!suffix.subject || suffix.isKodiForm) {
    return extraOfSeries(folders, toWords(suffix.subject) || suffix.title);
  }
  return suffix.title.startsWith('Trailer') && isUnnumbered(stem)
    ? extraOfSeries(folders, toWords(stem))
    : null;
}

/** A scrambled file takes its numbers from the release folder around it. */
function findNumbers(stem, layout, context) {
  const known = {
    ...context,
    seriesTitle: (layout.byPack ?? layout.byFolder)?.title ?? '',
    season: layout.season,
  };
  const folder = layout.inner.at(-1)?.normalize('NFC') ?? '';
  const release = readMarker(folder);
  if (release && !release.episodeEnd && !readMarker(stem)) {
    return release;
  }
  const namesEpisode = !readSeasonFolder(folder) && !isDiscFolder(folder);
  return (
    readEpisodeNumbers(stem, known) ??
    (namesEpisode ? readEpisodeNumbers(folder, known) : null)
  );
}

/** What an episode is called when nothing gives it a title. */
function numberedTitle({ episode, episodeEnd, airedOn }) {
  if (airedOn) {
    return dayjs(airedOn).format('MMMM D, YYYY');
  }
  return episodeEnd
    ? `Episodes ${episode}–${episodeEnd}`
    : `Episode ${episode}`;
}

/** "911" begins the title of an episode that cannot be its series' 911th. */
function withoutRunningNumber(text, { season, episode }) {
  const [note, number] = RUNNING_NUMBER.exec(text) ?? [];
  const earlier = number - episode;
  const isCount = earlier >= 0 && earlier <= (season - 1) * LONGEST_SEASON;
  return isCount ? text.slice(note.length) : text;
}

function readAfterNumbers({ after, ...place }, { isInParts }) {
  const { partNo, remainder } = takePart(after.replace(LAST_EPISODE_MARK, ''), {
    isPastTitle: isInParts,
  });
  const head = beforeTags(` ${remainder}`).slice(1);
  const tags = remainder.slice(head.length);
  const title = withoutRunningNumber(head, place)
    .replace(TRAILING_BRACKETS, '')
    .replace(DVD_QUALITY, '');
  return {
    partNo: partNo ?? 1,
    remainder,
    ownTitle: isAllTags(head.replace(RELEASE_GROUP, '')) ? '' : toWords(title),
    label: (tags && describeTags(tags)) || null,
  };
}

/** What sets an episode apart within its season. */
function identityOf(numbers, ownTitle, layout) {
  const { episode, episodeEnd, subdivision, airedOn, isPlainCount } = numbers;
  if (episode === null) {
    return [...layout.inner, ownTitle || numbers.after].map(foldName).join('/');
  }
  // Each disc or story arc may count from 1, and a day may have two programmes.
  const discNo = isPlainCount && layout.inner.map(discNumberOf).find(Boolean);
  return [
    `${episode}${subdivision ?? ''}`,
    episodeEnd,
    discNo && `disc${discNo}`,
    isPlainCount && layout.storyArc,
    airedOn && foldName(ownTitle),
  ]
    .filter(Boolean)
    .join('-');
}

/** In "Lock Nine Season 2 S02E07" the series' name ends before "Season". */
function textOfSeries({ before, season }) {
  const stated = readSeasonFolder(before);
  return stated?.before && stated.season === season ? stated.before : before;
}

function readEpisode({ folders, extension }, stem, context) {
  const layout = readSeriesFolders(folders, stem, context);
  const unnumbered = {
    before: folders.length > 0 ? '' : stem,
    episode: null,
    after: stem,
  };
  const numbers = findNumbers(stem, layout, context) ?? unnumbered;
  const series = chooseSeries(layout, textOfSeries(numbers), context);
  const season = numbers.season ?? layout.season ?? 1;
  const { partNo, remainder, ownTitle, label } = readAfterNumbers(
    { ...numbers, season },
    context,
  );
  return {
    kind: 'episode',
    title: ownTitle || (numbers === unnumbered ? stem : numberedTitle(numbers)),
    hasOwnTitle: ownTitle !== '',
    year: numbers.airedOn?.getFullYear() ?? null,
    takenAt: numbers.airedOn ? localClockTime(numbers.airedOn) : null,
    matchKey: `${series.matchKey}|${season}x${identityOf(
      numbers,
      ownTitle,
      layout,
    )}`,
    series: series.title,
    seriesYear: series.year,
    seriesKey: series.matchKey,
    seriesFolder: series.folder,
    season,
    episode: numbers.episode,
    episodeEnd: numbers.episodeEnd ?? null,
    isPlainCount: numbers.isPlainCount ?? false,
    partNo,
    label,
    versionKey: `${folders.join('/')}/${stem.replace(
      numbers.after,
      () => remainder,
    )}.${extension}`,
  };
}

/** A disc's files do not say which episodes they hold. Only its folder may. */
function readTitleOfDisc(parts, { discName, titleNo, pieceNo = 1 }, context) {
  const folders = parts.folders.filter(name => !/^video_ts$/i.test(name));
  const folder = folders.at(-1)?.normalize('NFC') ?? '';
  const stem = readMarker(folder) ? folder : '';
  const name = readEpisode({ ...parts, folders }, stem, context);
  const title = `${toWords(discName || folder || 'Disc')}, Title ${titleNo}`;
  return {
    ...name,
    title: name.episode === null ? title : name.title,
    hasOwnTitle: true,
    matchKey: `${name.matchKey}|${foldName(title)}`,
    partNo: pieceNo,
  };
}

/** The episode, or the extra of a series, that a split path names. */
export function readEpisodeName(parts, context) {
  const stem = withPlainDigits(parts.stem.normalize('NFC'));
  const extra = readExtra(parts.folders, stem);
  if (extra) {
    return extra;
  }
  const discTitle = readDiscTitle(stem);
  return discTitle && (!discTitle.discName || isUnnumbered(stem))
    ? readTitleOfDisc(parts, discTitle, context)
    : readEpisode(parts, stem, context);
}
