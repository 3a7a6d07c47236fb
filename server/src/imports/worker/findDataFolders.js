import fs from 'node:fs';
import path from 'node:path';
import uniqBy from 'lodash/uniqBy';
import { isGone, reasonFor } from '../../core/locationErrors';
import { resolveFolder } from '../../scanner/child/browse';
import { PRODUCTS } from '../products/products';

// A place is `{ product, path }`. One that can't be entered has a `problem` too.

const MAX_DEPTH = 8;
const MAX_SEARCH_MS = 5000;

const whyClosed = (folder, error) =>
  `Can't open "${folder}". ${reasonFor(error)}`;

const placesAt = folder =>
  PRODUCTS.filter(product => product.isDataFolder(folder)).map(({ id }) => ({
    product: id,
    path: folder,
  }));

/** The data folder whose databases lie in `folder`. */
const placesAbove = folder =>
  PRODUCTS.filter(product => product.databaseFolder).flatMap(product => {
    const ending = path.join(path.sep, product.databaseFolder);
    return folder.endsWith(ending)
      ? placesAt(folder.slice(0, -ending.length))
      : [];
  });

const foldersIn = folder =>
  fs
    .readdirSync(folder, { withFileTypes: true })
    .filter(entry => entry.isDirectory() || entry.isSymbolicLink())
    .map(entry => path.join(folder, entry.name));

/**
 * `{ places, problem }` for the data folders at or below `top`, the nearest first.
 * The problem is a reason why some may have been missed.
 */
export function findDataFolders(top) {
  const endMs = Date.now() + MAX_SEARCH_MS;
  const found = { places: placesAbove(top).slice(0, 1), problem: null };
  const seen = new Set();
  const queue = found.places.length > 0 ? [] : [{ folder: top, depth: 0 }];
  for (const { folder, depth } of queue) {
    if (Date.now() > endMs) {
      found.problem = 'It has too many folders to search. Choose a closer one.';
      break;
    }
    try {
      const real = resolveFolder({ folder });
      if (seen.has(real)) {
        continue;
      }
      seen.add(real);
      const places = placesAt(real);
      found.places.push(...places);
      if (places.length === 0 && depth < MAX_DEPTH) {
        for (const inner of foldersIn(real)) {
          queue.push({ folder: inner, depth: depth + 1 });
        }
      }
    } catch (error) {
      found.problem ??= isGone(error) ? null : whyClosed(folder, error);
    }
  }
  return found;
}

/** Fails with the cause where the folder of the databases is gone or can't be entered. */
export function holdsDataOf(product, folder) {
  resolveFolder({ folder: path.join(folder, product.databaseFolder ?? '') });
  return product.isDataFolder(folder);
}

function placeIfUsed(product, folder) {
  try {
    const real = resolveFolder({ folder });
    return holdsDataOf(product, real)
      ? { product: product.id, path: real }
      : [];
  } catch (error) {
    return isGone(error)
      ? []
      : {
          product: product.id,
          path: folder,
          problem: whyClosed(folder, error),
        };
  }
}

export function findInUsualPlaces(system) {
  const places = PRODUCTS.flatMap(product =>
    product.usualPlaces(system).flatMap(folder => placeIfUsed(product, folder)),
  );
  return uniqBy(places, 'path');
}
