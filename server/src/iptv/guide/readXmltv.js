import { Parser } from 'htmlparser2';
import { SourceError } from '../../fetching/sourceError';

const MAX_DEPTH = 32;
const MAX_ENTRY_CHARS = 4e6;
const FIELDS_BY_ENTRY = new Map([
  ['channel', ['display-name']],
  ['programme', ['title', 'sub-title', 'desc']],
]);

const damaged = () => new SourceError('Its XML is damaged or cut short.');

/** Gathers the `<channel>` and `<programme>` elements that a parser meets. */
class EntryCollector {
  entries = [];
  isComplete = false;
  #depth = 0;
  #entry = null;
  #field = null;
  #text = '';

  onopentag(name, attributes) {
    this.#depth += 1;
    if (this.#depth > MAX_DEPTH) {
      throw damaged();
    }
    if (FIELDS_BY_ENTRY.has(name)) {
      this.#entry = { name, attributes, fields: {} };
    } else if (FIELDS_BY_ENTRY.get(this.#entry?.name)?.includes(name)) {
      [this.#field, this.#text] = [name, ''];
    }
  }

  ontext(text) {
    if (this.#field) {
      this.#text += text;
    }
  }

  onclosetag(name) {
    this.#depth -= 1;
    this.isComplete = name === 'tv';
    if (name === this.#field && this.#entry) {
      (this.#entry.fields[name] ??= []).push(this.#text);
      this.#field = null;
    } else if (name === this.#entry?.name) {
      this.entries.push(this.#entry);
      [this.#entry, this.#field] = [null, null];
    }
  }
}

/**
 * The list of entries that each piece of a guide's text completes. An entry is
 * `{ name, attributes, fields }`, with a list of texts for each field.
 */
export async function* readXmltv(pieces) {
  const collector = new EntryCollector();
  const parser = new Parser(collector, { xmlMode: true });
  let charsSinceEntry = 0;
  for await (const piece of pieces) {
    parser.write(piece);
    const entries = collector.entries.splice(0);
    charsSinceEntry = entries.length > 0 ? 0 : charsSinceEntry + piece.length;
    if (charsSinceEntry > MAX_ENTRY_CHARS) {
      throw damaged();
    }
    yield entries;
  }
  if (!collector.isComplete) {
    throw damaged();
  }
}
