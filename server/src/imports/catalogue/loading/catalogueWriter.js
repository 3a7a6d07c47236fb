import { packLines } from '../store/blocks';
import { groupOf } from '../store/layout';

const BLOCKS_A_BATCH = 32;
const KEYS_A_BATCH = 2000;

const packed = ({ number, file, groups, lines }) => ({
  number,
  file: file.name,
  groups: [...groups],
  lines: packLines(lines),
});

/** Gathers lines into blocks, and saves one batch of blocks and keys while the next fills. */
export class CatalogueWriter {
  #blockCount = 0;
  #open = null;
  #blocks = [];
  #keys = [];
  #saving = null;

  constructor(repository) {
    this.repository = repository;
  }

  /** `id` is the one by which the line is to be found. */
  addLine(file, id, line) {
    if (this.#open?.file !== file || this.#open.bytes >= file.blockBytes) {
      this.#closeBlock();
      const number = this.#blockCount++;
      this.#open = { number, file, groups: new Set(), lines: [], bytes: 0 };
    }
    this.#open.groups.add(groupOf(file, id));
    this.#open.lines.push(line);
    this.#open.bytes += line.length;
  }

  addKey(key) {
    this.#keys.push(key);
  }

  async saveIfDue() {
    if (
      this.#blocks.length >= BLOCKS_A_BATCH ||
      this.#keys.length >= KEYS_A_BATCH
    ) {
      await this.#startSaving();
    }
  }

  async saveAll() {
    this.#closeBlock();
    await this.#startSaving();
    await this.#saving;
  }

  #closeBlock() {
    if (this.#open) {
      this.#blocks.push(packed(this.#open));
      this.#open = null;
    }
  }

  async #startSaving() {
    await this.#saving;
    this.#saving = this.#save(this.#blocks.splice(0), this.#keys.splice(0));
    // A failure is thrown when the next batch waits for this one.
    this.#saving.catch(() => {});
  }

  async #save(blocks, keys) {
    if (keys.length > 0) {
      await this.repository.addKeys(keys);
    }
    if (blocks.length > 0) {
      await this.repository.addBlocks(blocks);
    }
  }
}
