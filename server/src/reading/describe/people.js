import { stemOf } from '../paths';
import { filePicture } from '../pictures';
import { foldName } from '../text';

/** Each person once a role, with the portrait that is named after them. */
export function castOf(people, portraits) {
  const portraitByName = new Map(
    portraits.map(file => [foldName(stemOf(file.path)), file]),
  );
  const byCredit = new Map();
  for (const person of people) {
    const name = foldName(person.name);
    const picture = filePicture(portraitByName.get(name));
    const credit = `${person.role}:${name}`;
    if (!byCredit.has(credit)) {
      byCredit.set(credit, picture ? { ...person, picture } : person);
    }
  }
  return [...byCredit.values()];
}

/** A stronger origin's cast replaces a weaker one's, so this one includes the tags'. */
export const castInNfo = ({ people = [] }, tags, portraits) =>
  people.length > 0 ? castOf([...people, ...tags.people], portraits) : [];
