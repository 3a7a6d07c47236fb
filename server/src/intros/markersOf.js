import deburr from 'lodash/deburr';
import { chaptersOf } from '../media/versions';

/** No theme runs longer. A longer "Opening" or "Ending" is part of the story. */
export const MAX_THEME_SEC = 180;

// The surest names come first: beside an "Opening", "Intro" is the cold open.
const INTRO_NAMES = [
  /^(op|opening( (credits|titles?|theme|song|sequence))?|(main )?titles|main title|title sequence|theme( song)?)$/,
  /^(vorspann|generique( de debut)?|sigla( iniziale)?|cabecera|abertura|オープニング)$/,
  /^(intro( (start|credits|theme|song))?|credits)$/,
];
const CREDITS_NAME =
  /^(((end|ending|closing|final) )?credits( start)?|(end|closing) titles?|abspann|generique( de fin)?|creditos( finales| finais)?|titoli di coda)$/;
const CLOSING_THEME_NAME = /^(ed|outro|ending( (theme|song))?|エンディング)$/;

/** "03 - Opening 2: Blue Hour" gives "opening" and "blue hour". */
const phrasesOf = title =>
  deburr(title ?? '')
    .toLowerCase()
    .split(/[:("“]|\s[-–]\s/)
    .map(phrase => phrase.replace(/\P{L}+/gu, ' ').trim());

const isNamed = (chapter, name) =>
  chapter.phrases.some(phrase => name.test(phrase));

const isThemeLong = ({ startSec, endSec }) =>
  endSec > startSec && endSec - startSec <= MAX_THEME_SEC;

function introChapter(chapters, durationSec) {
  const early = chapters.filter(
    chapter =>
      chapter.startSec < durationSec / 2 &&
      chapter.endSec < durationSec - 1 &&
      isThemeLong(chapter),
  );
  return INTRO_NAMES.map(name =>
    early.find(chapter => isNamed(chapter, name)),
  ).find(Boolean);
}

function creditsChapter(chapters, durationSec) {
  const late = chapters.filter(chapter => chapter.startSec >= durationSec / 2);
  return (
    late.find(chapter => isNamed(chapter, CREDITS_NAME)) ??
    late.find(
      chapter => isNamed(chapter, CLOSING_THEME_NAME) && isThemeLong(chapter),
    )
  );
}

/**
 * `{ introStartSec, introEndSec, creditsStartSec }` of an opened version, each
 * null where unknown. Its chapters' names win over what comparing the sound found.
 */
export function markersOf(version) {
  const chapters = chaptersOf(version).map(chapter => ({
    ...chapter,
    phrases: phrasesOf(chapter.title),
  }));
  const intro = introChapter(chapters, version.durationSec);
  const credits = creditsChapter(chapters, version.durationSec);
  return {
    introStartSec: intro?.startSec ?? version.introStartSec ?? null,
    introEndSec: intro?.endSec ?? version.introEndSec ?? null,
    creditsStartSec: credits?.startSec ?? version.creditsStartSec ?? null,
  };
}
