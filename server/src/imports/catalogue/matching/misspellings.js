import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { titleKeyOf } from '../titleKey';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

// A shorter title is one letter away from many others, and a digit tells sequels apart.
const CORRECTABLE_KEY = /^[a-z]{8,40}$/;

/** Every key that has one letter more, one fewer, or one changed. */
const keysNextTo = key =>
  range(key.length + 1).flatMap(place => {
    const [before, after] = [key.slice(0, place), key.slice(place)];
    return ['', ...LETTERS].flatMap(letter => [
      before + letter + after,
      before + letter + after.slice(1),
    ]);
  });

/** The lookups for a title that may have a slip of one letter. There are hundreds. */
export const misspelledLookupsOf = ({ titles, year }) =>
  titles
    .filter(name => CORRECTABLE_KEY.test(titleKeyOf(name)))
    .flatMap(name =>
      uniq(keysNextTo(titleKeyOf(name))).map(key => ({
        name,
        key,
        form: 'misspelled',
        year,
      })),
    );
