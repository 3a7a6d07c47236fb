import {
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import { PRODUCT_NAMES } from '../../../contract/wording/importProducts';
import { FoldersService } from '../sources/folders.service';
import { ImportWorkerService } from './importWorker.service';

const WHAT_TO_CHOOSE =
  "Choose the other server's data folder, which is not the one with your media.";

function refuseProblem(error) {
  throw error.isImportProblem
    ? new UnprocessableEntityException(error.message)
    : error;
}

/** Finds the folders that can be imported, each as `{ product, path }`. */
@Injectable()
@Dependencies(FoldersService, ImportWorkerService)
export class ImportPlacesService {
  constructor(folders, worker) {
    this.folders = folders;
    this.worker = worker;
  }

  /** Those at or below the typed path or, with none, those in the usual places. */
  list(typed) {
    const found = typed ? this.#below(typed) : this.worker.findInUsualPlaces();
    return found.catch(refuseProblem);
  }

  async requireOne(typed) {
    const places = await this.list(typed);
    if (places.length > 1) {
      const names = places.map(
        ({ product, path }) => `${PRODUCT_NAMES[product]} in "${path}"`,
      );
      throw new UnprocessableEntityException(
        `There is more than one library here: ${names.join(
          ', ',
        )}. Choose one of these folders.`,
      );
    }
    return places[0];
  }

  async #below(typed) {
    const { path, realPath } = await this.folders.locate(typed);
    const { places, problem } = await this.worker.findDataFolders(realPath);
    if (places.length === 0) {
      throw new UnprocessableEntityException(
        `Found no data of Plex, Jellyfin, Emby or Kodi in "${path}", and none of IMDb's files. ${
          problem ?? WHAT_TO_CHOOSE
        }`,
      );
    }
    return places;
  }
}
