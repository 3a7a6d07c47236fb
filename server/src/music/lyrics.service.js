import { Dependencies, Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service';
import { LocationsService } from '../locations/locations.service';
import { MediaService } from '../media/media.service';
import { decodeText } from '../core/decodeText';
import { extensionOf } from '../reading/paths';
import { NO_LYRICS, parseLyrics } from './parseLyrics';

const MAX_LRC_BYTES = 512 * 1024;

async function fromSidecar(location, { companions }) {
  const lrc = companions.find(({ path }) => extensionOf(path) === 'lrc');
  if (!lrc?.size) {
    return NO_LYRICS;
  }
  const bytes = await location.readAll(lrc.path, { maxBytes: MAX_LRC_BYTES });
  return parseLyrics(decodeText(bytes));
}

async function fromTags(location, file) {
  if (await location.isOnlineOnly(file.path)) {
    return [];
  }
  // The tag reader is large, so the server does not load it until it is needed.
  const { readTaggedLyrics } = await import('./taggedLyrics');
  const stream = await location.openStream(file.path);
  // A file can play although its tags are beyond reading.
  return readTaggedLyrics(stream, file)
    .catch(() => [])
    .finally(() => stream.destroy());
}

@Injectable()
@Dependencies(AccessService, MediaService, LocationsService)
export class LyricsService {
  constructor(access, media, locations) {
    this.access = access;
    this.media = media;
    this.locations = locations;
  }

  /** Timed lyrics come before plain ones, and then an .lrc file before the tags. */
  async of(viewer, itemId) {
    const { kind } = await this.access.requireItem(viewer, itemId);
    if (kind !== 'track') {
      return NO_LYRICS;
    }
    const [file] = (await this.media.find(itemId)).files;
    const location = await this.locations.of(file.sourceId);
    const beside = await fromSidecar(location, file);
    const inside = beside.isTimed ? [] : await fromTags(location, file);
    const found = [beside, ...inside].filter(({ lines }) => lines.length > 0);
    return found.find(lyrics => lyrics.isTimed) ?? found[0] ?? NO_LYRICS;
  }
}
