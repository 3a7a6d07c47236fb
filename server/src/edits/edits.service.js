import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import pLimit from 'p-limit';
import { itemEdits, sharedEdits } from '../../../contract/edits';
import { AccessService } from '../access/access.service';
import { foldersDownTo } from '../details/folderEdits';
import { describedDetails } from '../details/layDetails';
import { EditsRepository } from './edits.repository';
import { editsOf, fieldsOf } from './storedEdits';

const editsAt = (folder, rows) =>
  rows.find(row => row.folder === folder)?.edits ?? {};

@Injectable()
@Dependencies(EditsRepository, AccessService)
export class EditsService {
  // Each change to a folder builds on the one before it.
  #inTurn = pLimit(1);
  #followers = [];

  constructor(repository, access) {
    this.repository = repository;
    this.access = access;
  }

  /** Has `follow({ id, parentId })` run once an item is corrected, before the answer goes. */
  afterEdit(follow) {
    this.#followers.push(follow);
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
      edits: fieldsOf(editsAt(path, edited), sharedEdits),
    });
    return {
      editedFields: Object.keys(fieldsOf(edits, itemEdits)),
      folders: sourceId ? foldersDownTo(folder).reverse().map(present) : [],
    };
  }

  async editItem(viewer, itemId, fields) {
    const item = await this.#requireItem(viewer, itemId);
    await this.repository.editItem(
      itemId,
      editsOf(fields, describedDetails(item).people),
      Object.keys(editsOf(fieldsOf(fields, sharedEdits))),
    );
    await this.#tellFollowers(item);
  }

  async undoItem(viewer, itemId) {
    const item = await this.access.requireItem(viewer, itemId);
    await this.repository.undoItem(itemId);
    await this.#tellFollowers(item);
  }

  /** Replaces a folder's corrections. What changes wins over those made inside it. */
  async editFolder(sourceId, { folder, ...fields }) {
    if (!(await this.repository.hasSource(sourceId))) {
      throw new NotFoundException('There is no such source.');
    }
    const earlier = await this.#editsOfFolder(sourceId, folder);
    const edits = editsOf(fields);
    const changed = pickBy(
      fields,
      (_, field) => !isEqual(edits[field], earlier[field]),
    );
    const itemCount = await this.repository.editFolder(sourceId, {
      before: { folder, edits: earlier },
      after: { folder, edits },
      overruled: Object.keys(editsOf(changed)),
    });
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

  async #editsOfFolder(sourceId, folder) {
    const rows = await this.repository.foldersAround(sourceId, folder);
    return editsAt(folder, rows);
  }

  async #requireItem(viewer, itemId) {
    const item = await this.access.requireItem(viewer, itemId);
    return { ...item, ...(await this.repository.item(itemId)) };
  }

  #tellFollowers(item) {
    return Promise.all(this.#followers.map(follow => follow(item)));
  }
}
