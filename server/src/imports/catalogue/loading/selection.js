import uniq from 'lodash/uniq';
import { cellAt, firstCells, idAt, idsIn, textOf } from '../store/cells';
import {
  CREDITS,
  CREWS,
  EPISODES,
  isWorkType,
  OTHER_NAMES,
  PEOPLE,
  RATINGS,
  ROLE_OF_CATEGORY,
  TITLES,
} from '../store/layout';
import { shortFormsOf, titleKeyOf } from '../titleKey';
import { IdSet } from './idSet';
import { VoteCounts } from './voteCounts';

/**
 * Chooses what is kept of each file, and hands it to the `writer`. It gives `[file,
 * take]` pairs, where `take(id, line)` is to be called for each of the file's lines.
 * The files must be taken in this order, but a file's lines may come in any.
 */
export function selectInto(writer) {
  const votes = new VoteCounts();
  const works = new IdSet();
  // Most credits are of episodes that nobody has scored, such as those of daily shows.
  const worksAndScored = new IdSet();
  const credited = new IdSet();
  let lastNamed = { id: null, names: [] };

  function addName(titleId, name, isMainTitle) {
    const key = titleKeyOf(textOf(name));
    const voteCount = votes.of(titleId);
    writer.addKey({ key, titleId, voteCount, isMainTitle });
  }

  function takeRating(id, line) {
    writer.addLine(RATINGS, id, line);
    worksAndScored.add(id);
    votes.add(id, parseInt(cellAt(line, 2), 10));
  }

  function takeTitle(id, line) {
    writer.addLine(TITLES, id, line);
    if (isWorkType(cellAt(line, 1))) {
      works.add(id);
      worksAndScored.add(id);
      const titles = uniq([cellAt(line, 2), cellAt(line, 3)]);
      titles.forEach(title => addName(id, title, true));
      titles.flatMap(shortFormsOf).forEach(form => addName(id, form, false));
    }
  }

  /** Many countries know a title by the same name, and their lines tend to be together. */
  function takeOtherName(id, line) {
    if (!works.has(id)) {
      return;
    }
    if (id !== lastNamed.id) {
      lastNamed = { id, names: [] };
    }
    const name = cellAt(line, 2);
    if (!lastNamed.names.includes(name)) {
      lastNamed.names.push(name);
      const isOriginalTitle = cellAt(line, 7) === '1';
      if (!isOriginalTitle) {
        addName(id, name, false);
      }
    }
  }

  function takeEpisode(id, line) {
    writer.addLine(EPISODES, idAt(line, EPISODES.idColumn), line);
  }

  function takeCredit(id, line) {
    if (worksAndScored.has(id) && ROLE_OF_CATEGORY.has(cellAt(line, 3))) {
      writer.addLine(CREDITS, id, line);
      credited.add(idAt(line, 2));
    }
  }

  function takeCrew(id, line) {
    if (worksAndScored.has(id)) {
      writer.addLine(CREWS, id, line);
      for (const column of [1, 2]) {
        idsIn(cellAt(line, column)).forEach(person => credited.add(person));
      }
    }
  }

  function takePerson(id, line) {
    if (credited.has(id)) {
      writer.addLine(PEOPLE, id, firstCells(line, PEOPLE.columns.length));
    }
  }

  return [
    [RATINGS, takeRating],
    [TITLES, takeTitle],
    [OTHER_NAMES, takeOtherName],
    [EPISODES, takeEpisode],
    [CREDITS, takeCredit],
    [CREWS, takeCrew],
    [PEOPLE, takePerson],
  ];
}
