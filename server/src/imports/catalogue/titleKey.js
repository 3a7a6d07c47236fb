import deburr from 'lodash/deburr';
import { cleanLine, foldName } from '../../reading/text';

const SHORT_AND_PLAIN = /^[a-z\d]{1,100}$/;

/**
 * The form by which a title is looked up: "Amélie & Søn + 2" gives "amelieandson2".
 * It goes further than `foldName`, since file names drop a plus and spell "ø" as "o".
 */
export function titleKeyOf(title) {
  const folded = foldName(title);
  // Most need no more than that, and a catalogue has millions of them.
  if (SHORT_AND_PLAIN.test(folded)) {
    return folded;
  }
  const storable = cleanLine(folded) ?? '';
  return deburr(storable).replaceAll('+', '') || storable;
}

/** People leave out a subtitle, or all but the subtitle: "Tides: The Ebb" gives both. */
export function shortFormsOf(title) {
  const [beginning] = title.split(/: | - | or:? /, 1);
  const ending = title.split(/: | - /).at(-1);
  return [beginning, ending].filter(form => form !== title);
}
