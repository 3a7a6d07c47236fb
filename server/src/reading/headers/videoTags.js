import { readAgeRating } from '../ageRatings';
import { clockTimeIn } from '../clockTimes';
import { splitLabels } from '../genres';
import { hasReleaseTag } from '../names/releaseTags';
import { cleanLine, cleanProse, distinctNames, yearIn } from '../text';
import { tagReader } from './tagReader';

// Rippers and release groups leave their own names and a disc's label here.
const NOT_A_TITLE =
  /www\.|https?:|\.(?:com|org|net|to|mx|mkv|mp4|avi)\b|\b(?:encoded|ripped|uploaded|created) (?:by|with)\b|[_@]|^\S+\.\S+\.\S+\w$|^[A-Z\d-]+$|^(?:untitled|title|video|movie)\W*\d*$/;
const ITUNES_ROLES = {
  cast: 'actor',
  directors: 'director',
  screenwriters: 'writer',
};

function titleIn(tag) {
  const title = cleanLine(tag);
  const isJunk = text => NOT_A_TITLE.test(text) || hasReleaseTag(text);
  return title && !isJunk(title) && !isJunk(title.toLowerCase()) ? title : null;
}

const credit = (role, names) =>
  distinctNames(names).map(name => ({ name, role }));

/** iTunes keeps its credits in a property list, with an array of names for each role. */
function peopleInPlist(plist = '') {
  return Object.entries(ITUNES_ROLES).flatMap(([key, role]) => {
    const list =
      plist.split(`<key>${key}</key>`)[1]?.split('</array>')[0] ?? '';
    const names = [...list.matchAll(/<key>name<\/key>\s*<string>([^<]*)/g)];
    return credit(
      role,
      names.map(([, name]) => name.replaceAll('&amp;', '&')),
    );
  });
}

/** What a video's own tags say, in the fields of an item. */
export function readVideoTags(rawTags) {
  const tag = tagReader(rawTags);
  const names = (...tags) => tag(...tags)?.split(/[,;/]/) ?? [];
  return {
    title: titleIn(tag('title', '©nam')),
    year: yearIn(tag('date_released', 'date_release', '©day', 'date', 'year')),
    description: cleanProse(
      tag('ldes', 'synopsis', 'summary', 'desc', 'description'),
    ),
    genres: splitLabels([tag('genre', '©gen') ?? '']),
    moods: splitLabels([tag('mood') ?? '']),
    people: [
      ...credit('actor', names('actor', 'cast')),
      ...credit('director', names('director', '©dir')),
      ...credit('writer', names('written_by', 'screenplay_by')),
      ...peopleInPlist(tag('itunmovi')),
    ],
    ...readAgeRating(tag('law_rating') ?? tag('itunextc')?.split('|')[1]),
    shotAt: clockTimeIn(
      tag('com.apple.quicktime.creationdate', 'date_recorded', '©day', 'date'),
    ),
    make: cleanLine(
      tag('com.apple.quicktime.make', 'com.android.manufacturer', '©mak'),
    ),
    model: cleanLine(
      tag('com.apple.quicktime.model', 'com.android.model', '©mod'),
    ),
  };
}
