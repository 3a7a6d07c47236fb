import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import snakeCase from 'lodash/snakeCase';
import pLimit from 'p-limit';
import { itemEdits, sharedEdits } from '../../../contract/edits';
import { AccessService } from '../access/access.service';
import { columnsOf, fieldsOf } from './storedEdits';
import { EditsRepository } from './edits.repository';

/** "a/b" gives "a/b", "a" and "". */
function foldersUpFrom(folder) {
  const names = folder ? folder.split('/') : [];
  return [
    ...names.map((_, depth) => names.slice(0, names.length - depth).join('/')),
    '',
  ];
}

const editsOf = (folder, rows) =>
  rows.find(row => row.folder === folder)?.edits ?? {};

@Injectable()
@Dependencies(EditsRepository, AccessService)
export class EditsService {
  // Each change to a folder builds on the one before it.
  #inTurn = pLimit(1);

  constructor(repository, access) {
    this.repository = repository;
    this.access = access;
  }

  /** Which of an item's fields are corrected, and its folders, innermost first. */
  async describe(viewer, itemId) {
    const { edits, sourceId, sourceName, folder } = await this.#requireItem(
      viewer,
      itemId,
    );
    const edited = await this.repository.foldersAround(sourceId, folder);
    const present = path => ({
      sourceId,
      folder: path,
      name: path.split('/').at(-1) || sourceName,
      edits: fieldsOf(editsOf(path, edited), sharedEdits),
    });
    return {
      editedFields: Object.keys(fieldsOf(edits, itemEdits)),
      folders: sourceId ? foldersUpFrom(folder).map(present) : [],
    };
  }

  async editItem(viewer, itemId, fields) {
    const { people, scannedPeople } = await this.#requireItem(viewer, itemId);
    const shared = columnsOf(pick(fields, Object.keys(sharedEdits.shape)));
    await this.repository.editItem(
      itemId,
      columnsOf(fields, scannedPeople ?? people),
      Object.keys(shared),
    );
  }

  async undoItem(viewer, itemId) {
    await this.access.requireItem(viewer, itemId);
    await this.repository.undoItem(itemId);
  }

  /** Replaces a folder's corrections. What changes wins over those made inside it. */
  async editFolder(sourceId, { folder, ...fields }) {
    if (!(await this.repository.hasSource(sourceId))) {
      throw new NotFoundException('There is no such source.');
    }
    const earlier = await this.#editsOfFolder(sourceId, folder);
    const edits = columnsOf(fields);
    const changed = pickBy(
      fields,
      (_, field) =>
        !isEqual(edits[snakeCase(field)], earlier[snakeCase(field)]),
    );
    const itemCount = await this.repository.editFolder(
      { sourceId, folder },
      edits,
      Object.keys(columnsOf(changed)),
    );
    return { itemCount };
  }

  changeFolder(sourceId, { folder, ...changes }) {
    return this.#inTurn(async () => {
      const earlier = await this.#editsOfFolder(sourceId, folder);
      const fields = pickBy(
        { ...fieldsOf(earlier, sharedEdits), ...changes },
        (_, field) => changes[field] !== null,
      );
      return this.editFolder(sourceId, { folder, ...fields });
    });
  }

  async undoFolder(sourceId, folder) {
    await this.editFolder(sourceId, { folder });
  }

  async #editsOfFolder(sourceId, folder) {
    const rows = await this.repository.foldersAround(sourceId, folder);
    return editsOf(folder, rows);
  }

  async #requireItem(viewer, itemId) {
    await this.access.requireItem(viewer, itemId);
    return this.repository.item(itemId);
  }
}
