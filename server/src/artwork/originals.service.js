import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { Registry } from '../core/registry';
import { shortHash } from '../core/shortHash';
import { LocationsService } from '../locations/locations.service';
import { FileMissingError, OnlineOnlyError } from '../locations/sourceLocation';
import { MediaService } from '../media/media.service';
import { audioHeaderOf, videoHeaderOf } from '../reading/describe/readers';
import { fileTypeOf } from '../reading/fileTypes';
import { MAX_PICTURE_BYTES } from '../reading/pictures';
import { UnreadableFile } from '../reading/unreadableFile';
import { ArtworkRepository } from './artwork.repository';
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

/** Opens a picture at its full size, from wherever it is. */
@Injectable()
@Dependencies(
  ArtworkRepository,
  LocationsService,
  MediaService,
  FramesService,
  ImagesService,
  UploadsService,
)
export class OriginalsService {
  #readerByOrigin = new Registry();

  constructor(repository, locations, media, frames, images, uploads) {
    this.repository = repository;
    this.locations = locations;
    this.media = media;
    this.frames = frames;
    this.images = images;
    this.addOrigin('upload', (item, picture) => uploads.read(picture));
  }

  /** `read(item, picture, { width })` resolves to the bytes of a picture with this `from`. */
  addOrigin(from, read) {
    this.#readerByOrigin.set(from, read);
  }

  /**
   * `{ image, isStandIn }`, with an image of ImagesService's. A video whose poster is damaged
   * shows a frame. So does one whose poster is gone, but only as a stand-in.
   */
  async open(item, picture, options) {
    if (picture.from === 'moment') {
      if (await this.areFramesOnline(item.id)) {
        throw new OnlineOnlyError();
      }
      return { image: await this.frames.at(item.id, picture.atSec, options) };
    }
    if (picture.from === 'frame') {
      return { image: await this.#frameOf(item, picture, options) };
    }
    try {
      return {
        image: await this.images.open(
          await this.#bytesOf(item, picture, options),
          options,
        ),
      };
    } catch (error) {
      const isGone = error instanceof FileMissingError;
      const isUseless = isGone || error instanceof BadPictureException;
      if (!isUseless || !KINDS_WITH_FRAMES.includes(item.kind)) {
        throw error;
      }
      return {
        image: await this.#frameOf(item, picture, options),
        isStandIn: isGone,
      };
    }
  }

  /** Whether a frame of the item, or of a series' first episode, would download it. */
  async areFramesOnline(itemId) {
    const first = await this.repository.firstFileOf(itemId);
    const [version] = await this.media.versionsOf(first?.itemId ?? itemId);
    return this.media.wouldDownload(version?.files ?? []);
  }

  async #bytesOf(item, picture, options) {
    const read = this.#readerByOrigin.get(picture.from);
    if (read) {
      return read(item, picture, options);
    }
    const location = await this.locations.of(item.sourceId);
    // A picture is downloaded for someone who looks at it, and a song or film never.
    if (options?.isBackground || picture.from === 'embedded') {
      await location.requireOnDisk([picture.path]);
    }
    return picture.from === 'embedded'
      ? readCover(location, picture)
      : location.readAll(picture.path, { maxBytes: MAX_PICTURE_BYTES });
  }

  async #frameOf(item, { path }, options) {
    const file =
      (await this.repository.fileAt(item.sourceId, path)) ??
      (await this.repository.firstFileOf(item.id));
    if (!file) {
      throw new FileMissingError(path);
    }
    const location = await this.locations.of(file.sourceId);
    await location.requireOnDisk([file.path]);
    return this.frames.best(file, options);
  }
}
