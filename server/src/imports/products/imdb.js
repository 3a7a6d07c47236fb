import fs from 'node:fs';
import path from 'node:path';
import { isCatalogueEntry } from '../catalogue/loading/findFiles';

/** A Downloads folder that is closed to the server is no sign that IMDb's files are in it. */
function isDataFolder(folder) {
  try {
    return fs.readdirSync(folder).some(isCatalogueEntry);
  } catch {
    return false;
  }
}

/** It has no `read`, since CatalogueService loads its files. */
export const imdb = {
  id: 'imdb',
  usualPlaces: ({ home }) =>
    ['Downloads', 'Downloads/imdb']
      .map(folder => path.join(home, folder))
      .filter(isDataFolder),
  isDataFolder,
};
