import fs from 'node:fs';
import { SQLite3Error } from 'node-sqlite3-wasm';
import { PRODUCT_NAMES } from '../../../../contract/wording/importProducts';
import { isLocationError, reasonFor } from '../../core/locationErrors';
import { resolveFolder } from '../../scanner/child/browse';
import { importProblem } from '../importProblem';
import { PRODUCTS } from '../products/products';
import { cleanLibrary } from './cleanLibrary';
import { holdsDataOf } from './findDataFolders';
import { openCopy } from './openCopy';

// The library's errors have SQLite's words, and no code.
const UNKNOWN_LAYOUT = /^no such (table|column)/;
const DAMAGE = /malformed|not a database|cannot hold BLOB/;

const damageTo = (name, cause) =>
  importProblem(
    `${name}'s database is damaged (${cause}). Repair it, or restore one of ${name}'s backups, and try again.`,
  );

function explained(error, name, folder) {
  const isFromSqlite = error instanceof SQLite3Error;
  if (isFromSqlite && UNKNOWN_LAYOUT.test(error.message)) {
    return importProblem(
      `This version of ${name} is newer or older than those that Porchlight reads (${error.message}). Update both, and try again.`,
    );
  }
  if (isFromSqlite && DAMAGE.test(error.message)) {
    return damageTo(name, error.message);
  }
  return isLocationError(error)
    ? importProblem(`Can't read "${error.path ?? folder}". ${reasonFor(error)}`)
    : error;
}

/** The cleaned library of another server. Its databases are copied into `workFolder`. */
export function readLibrary({ product: id, folder, workFolder, isPreview }) {
  const product = PRODUCTS.find(each => each.id === id);
  const name = PRODUCT_NAMES[id];
  const opened = [];
  const open = file => {
    const db = openCopy(file, workFolder);
    opened.push(db);
    if (db.get('pragma page_count').page_count === 0) {
      throw damageTo(name, `"${file}" is empty`);
    }
    return db;
  };
  try {
    if (!holdsDataOf(product, resolveFolder({ folder }))) {
      throw importProblem(`"${folder}" no longer holds ${name}'s data.`);
    }
    return cleanLibrary(product.read(folder, open, { isPreview }));
  } catch (error) {
    throw explained(error, name, folder);
  } finally {
    opened.forEach(db => db.close());
    // The copies hold tokens, and a server that was killed can't remove them.
    fs.rmSync(workFolder, { recursive: true, force: true });
  }
}
