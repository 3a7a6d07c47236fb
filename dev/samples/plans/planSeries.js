import { SIZES } from '../art/pictures';
import { SERIES } from '../catalogue/series';
import { episodeNfo, seriesNfo } from '../nfo';
import { dateAdded } from './dates';
import {
  artworkFiles,
  inFolder,
  pictureFile,
  textFile,
  twoDigits,
  videoFiles,
} from './files';

const INTRO_SEC = 32;
const CREDITS_SEC = 16;

function withIntroAndCredits(episode, series) {
  const { coldOpenSec, durationSec } = episode;
  const storyStartSec = coldOpenSec + INTRO_SEC;
  const creditsStartSec = durationSec - CREDITS_SEC;
  const card = { scene: 'swell', palette: series.palette, lettering: 'block' };
  const intro = { ...card, title: series.title, credit: series.studio };
  const credits = { ...card, title: series.studio, credit: 'Made by' };
  return {
    ...episode,
    format: 'smallMkv',
    embeddedSubtitles: 'eng',
    externalSubtitles: 'spa',
    chapters: {
      'Cold open': 0,
      Intro: coldOpenSec,
      Story: storyStartSec,
      Credits: creditsStartSec,
    },
    parts: [
      { subject: episode, durationSec: coldOpenSec },
      { subject: intro, durationSec: INTRO_SEC },
      { subject: episode, durationSec: creditsStartSec - storyStartSec },
      { subject: credits, durationSec: CREDITS_SEC },
    ],
  };
}

function planEpisode(entry, series) {
  const episode = { scene: series.scene, palette: series.palette, ...entry };
  const season = twoDigits(episode.season);
  const marker = `S${season}E${twoDigits(episode.episode)}`;
  const stem = `${series.title} - ${marker} - ${episode.title}`;
  return inFolder(episode.season ? `Season ${season}` : 'Specials', [
    ...videoFiles(
      stem,
      episode.coldOpenSec
        ? withIntroAndCredits(episode, series)
        : { ...episode, format: 'small' },
    ),
    pictureFile(`${stem}-thumb.jpg`, episode, SIZES.still),
    textFile(`${stem}.nfo`, episodeNfo(episode, dateAdded(series))),
  ]);
}

function planOneSeries(series) {
  const addedAt = dateAdded(series);
  const files = [
    ...series.episodes.flatMap(episode => planEpisode(episode, series)),
    ...artworkFiles(series),
    textFile('tvshow.nfo', seriesNfo(series, addedAt)),
  ];
  return inFolder(`${series.title} (${series.year})`, files, addedAt);
}

export const planSeries = () => SERIES.flatMap(planOneSeries);
