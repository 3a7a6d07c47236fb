import uniqBy from 'lodash/uniqBy';
import { stemOf } from '../paths';
import { filePicture } from '../pictures';
import { foldName } from '../text';

/** Lists each person once for each role, with the portrait that has their name. */
export function castOf(people, portraits) {
  const portraitByName = new Map(
    portraits.map(file => [foldName(stemOf(file.path)), file]),
  );
  const creditOf = ({ role, name }) => `${role}:${foldName(name)}`;
  return uniqBy(people, creditOf).map(person => {
    const picture = filePicture(portraitByName.get(foldName(person.name)));
    return picture ? { ...person, picture } : person;
  });
}

/** A stronger origin's cast replaces a weaker one's, so this one includes the tags'. */
export const castInNfo = ({ people = [] }, tags, portraits) =>
  people.length > 0 ? castOf([...people, ...tags.people], portraits) : [];
