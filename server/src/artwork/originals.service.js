import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { Registry } from '../core/registry';
import { shortHash } from '../core/shortHash';
import { LocationsService } from '../locations/locations.service';
import { FileMissingError, OnlineOnlyError } from '../locations/sourceLocation';
import { audioHeaderOf, videoHeaderOf } from '../reading/describe/readers';
import { fileTypeOf } from '../reading/fileTypes';
import { MAX_PICTURE_BYTES } from '../reading/pictures';
import { UnreadableFile } from '../reading/unreadableFile';
import { FramesService, KINDS_WITH_FRAMES } from './frames.service';
import { BadPictureException, ImagesService } from '../images/images.service';
import { UploadsService } from './uploads.service';

async function readCover(location, { path, revision }) {
  const { size } = await location.stat(path);
  const open = name => location.open(name);
  const headerOf = fileTypeOf(path) === 'audio' ? audioHeaderOf : videoHeaderOf;
  const { cover } = await headerOf({ open, file: { path, size } }).catch(
    error => {
      throw error instanceof UnreadableFile ? new BadPictureException() : error;
    },
  );
  // Other files share this revision, so another cover must not be kept under it.
  if (!cover || shortHash(cover) !== revision) {
    throw new NotFoundException('That picture is no longer in the file.');
  }
  return cover;
}

/** A frame would be wrong as a logo, or as someone's portrait. */
const canBeAFrame = (
  { kind, artwork: { primary, backdrop, season } },
  picture,
) =>
  KINDS_WITH_FRAMES.includes(kind) &&
  [primary, backdrop, season].includes(picture);

/** Opens a picture at its full size, from wherever it is. */
@Injectable()
@Dependencies(LocationsService, FramesService, ImagesService, UploadsService)
export class OriginalsService {
  #openerByOrigin = new Registry();

  constructor(locations, frames, images, uploads) {
    this.locations = locations;
    this.frames = frames;
    this.images = images;
    this.uploads = uploads;
  }

  /** `open(item, picture, { width })` resolves to the image of a picture with this `from`. */
  addOrigin(from, open) {
    this.#openerByOrigin.set(from, open);
  }

  /**
   * `{ image, isStandIn }`. A video whose poster is damaged or gone shows a frame.
   * A missing poster may return, so its frame is a stand-in, which is not cached.
   */
  async open(item, picture, options) {
    if (picture.from === 'moment') {
      if (await this.frames.wouldDownload(item.id)) {
        throw new OnlineOnlyError();
      }
      return { image: await this.frames.at(item.id, picture.atSec, options) };
    }
    if (picture.from === 'frame') {
      return { image: await this.frames.best(item, picture, options) };
    }
    try {
      return { image: await this.#imageOf(item, picture, options) };
    } catch (error) {
      const isGone = error instanceof FileMissingError;
      const isUseless = isGone || error instanceof BadPictureException;
      if (!isUseless || !canBeAFrame(item, picture)) {
        throw error;
      }
      return {
        image: await this.frames.best(item, picture, options),
        isStandIn: isGone,
      };
    }
  }

  async #imageOf(item, picture, options) {
    const open = this.#openerByOrigin.get(picture.from);
    return open
      ? open(item, picture, options)
      : this.images.open(await this.#bytesOf(item, picture, options), options);
  }

  async #bytesOf(item, picture, options) {
    if (picture.from === 'upload') {
      return this.uploads.read(picture);
    }
    const location = await this.locations.of(item.sourceId);
    // An online-only picture is downloaded only for a viewer, and a song or film never.
    if (options?.isBackground || picture.from === 'embedded') {
      await location.requireOnDisk([picture.path]);
    }
    return picture.from === 'embedded'
      ? readCover(location, picture)
      : location.readAll(picture.path, { maxBytes: MAX_PICTURE_BYTES });
  }
}
