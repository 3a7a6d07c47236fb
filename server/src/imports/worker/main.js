// The child's half of ImportWorkerService.
import fs from 'node:fs';
import os from 'node:os';
import workerpool from 'workerpool';
import { findCatalogueFiles } from '../catalogue/loading/findFiles';
import { findDataFolders, findInUsualPlaces } from './findDataFolders';
import { readLibrary } from './readLibrary';

workerpool.worker({
  findCatalogueFiles,
  findDataFolders,
  findInUsualPlaces: () =>
    findInUsualPlaces({
      platform: process.platform,
      home: os.homedir(),
      env: process.env,
    }),
  readLibrary,
  readPicture: file => fs.promises.readFile(file).catch(() => null),
});
