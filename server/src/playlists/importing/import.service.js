import { posix } from 'node:path';
import {
  Dependencies,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import partition from 'lodash/partition';
import {
  MAX_PLAYLIST_ENTRIES,
  MAX_PLAYLIST_NAME_LENGTH,
  PLAYLIST_TOO_LONG,
} from '../../../../contract/playlists';
import { pageByOffset } from '../../items/paging';
import { LocationsService } from '../../locations/locations.service';
import { PlaylistsService } from '../playlists.service';
import { ImportRepository } from './import.repository';
import { readM3u } from './readM3u';
import { TrackFinder } from './trackFinder';

const MAX_FILE_BYTES = 8 * 1024 * 1024;
const MAX_NAMED_LINES = 50;
const MAX_QUOTED_CHARACTERS = 300;

const stemOf = path => posix.parse(path).name.normalize();

function whyLeftOut({ paths, itemIds }) {
  if (paths.length === 0) {
    return 'It is a web address.';
  }
  return itemIds.length > 0
    ? 'It fits more than one track.'
    : 'It is not in the library.';
}

const describeLeftOut = entry => ({
  lineNo: entry.lineNo,
  text: entry.text.slice(-MAX_QUOTED_CHARACTERS),
  reason: whyLeftOut(entry),
});

function nothingToImport(first) {
  return new UnprocessableEntityException(
    first
      ? `None of its tracks was found. Line ${first.lineNo} is "${first.text}". ${first.reason}`
      : 'That file lists no tracks.',
  );
}

/** Copies the .m3u files in music folders into a profile's playlists. */
@Injectable()
@Dependencies(ImportRepository, PlaylistsService, LocationsService)
export class ImportService {
  constructor(repository, playlists, locations) {
    this.repository = repository;
    this.playlists = playlists;
    this.locations = locations;
  }

  async page(viewer, query) {
    const { rows, ...page } = await pageByOffset(query, range =>
      this.repository.page(viewer, range),
    );
    const items = rows.map(({ id, path }) => ({
      id,
      name: stemOf(path),
      path,
    }));
    return { items, ...page };
  }

  /** `{ playlist, leftOutCount, leftOut }`, which names the first such lines. */
  async import(viewer, id) {
    const file = await this.repository.find(viewer, id);
    if (!file) {
      throw new NotFoundException('That file is no longer in a music folder.');
    }
    const { name, entries } = await this.#read(file);
    const [found, others] = partition(
      await this.#match(viewer, file, entries),
      entry => entry.itemIds.length === 1,
    );
    const leftOut = others.slice(0, MAX_NAMED_LINES).map(describeLeftOut);
    if (found.length === 0) {
      throw nothingToImport(leftOut[0]);
    }
    const playlist = await this.playlists.create(viewer, {
      name: (name || stemOf(file.path)).slice(0, MAX_PLAYLIST_NAME_LENGTH),
      itemIds: found.map(entry => entry.itemIds[0]),
    });
    return { playlist, leftOutCount: others.length, leftOut };
  }

  async #read({ sourceId, path }) {
    const location = await this.locations.of(sourceId);
    const m3u = readM3u(
      await location.readAll(path, { maxBytes: MAX_FILE_BYTES }),
    );
    if (m3u.entries.length > MAX_PLAYLIST_ENTRIES) {
      throw new UnprocessableEntityException(PLAYLIST_TOO_LONG);
    }
    return m3u;
  }

  async #match(viewer, file, entries) {
    const finder = new TrackFinder(
      file,
      await this.repository.trackFiles(viewer),
    );
    return entries.map(entry => ({
      ...entry,
      itemIds: finder.find(entry.paths),
    }));
  }
}
