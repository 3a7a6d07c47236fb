import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { AccessService } from '../access/access.service';
import { ArtworkAddressesService } from '../artwork/artworkAddresses.service';
import { readCursor, writeCursor } from '../items/cursors';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { SORTS } from '../library/sorts.sql';
import { withRole } from '../reading/clips/sequence';
import { ClipDevelopingService } from './clipDeveloping.service';
import { ClipsRepository } from './clips.repository';
import { filmstripOf } from './filmstrip';
import { ProxiesService } from './proxies.service';

const namesOf = (counts, field) =>
  uniq(counts.map(row => row[field]).filter(Boolean)).sort((a, b) =>
    a.localeCompare(b),
  );

const totalOf = (counts, { camera, format }) =>
  sumBy(
    counts.filter(
      row =>
        (!camera || row.camera === camera) &&
        (!format || row.format === format),
    ),
    'count',
  );

/** A sequence's own file is only its first frame. */
function sizeOf({ files }) {
  const { companions } = files[0];
  const frames = withRole(companions, 'frames');
  const parts =
    frames.length > 0 ? [...frames, ...withRole(companions, 'sound')] : files;
  return {
    sizeBytes: sumBy(parts, 'size'),
    fileCount: sumBy(parts, part => part.count ?? 1),
  };
}

@Injectable()
@Dependencies(
  ClipsRepository,
  ClipDevelopingService,
  ProxiesService,
  ItemSummariesService,
  AccessService,
  ArtworkAddressesService,
)
export class ClipsService {
  constructor(repository, developing, proxies, summaries, access, addresses) {
    this.repository = repository;
    this.developing = developing;
    this.proxies = proxies;
    this.summaries = summaries;
    this.access = access;
    this.addresses = addresses;
  }

  /** A list of clips, with all the `cameras` and `formats` that it can be filtered by. */
  async page(viewer, { cursor, limit, ...filters }) {
    const after = cursor && readCursor(cursor, SORTS.taken.placeSchema);
    const [found, counts] = await Promise.all([
      this.repository.page(viewer, filters, { after, limit: limit + 1 }),
      this.repository.counts(viewer),
    ]);
    const rows = found.slice(0, limit);
    const entries = rows.map(row => this.#entryOf(row));
    return {
      items: await this.summaries.describe(viewer, entries),
      total: totalOf(counts, filters),
      nextCursor: found.length > limit ? writeCursor(rows.at(-1).place) : null,
      cameras: namesOf(counts, 'camera'),
      formats: namesOf(counts, 'format'),
      isDeveloping: this.proxies.isDeveloping,
    };
  }

  /** What Clip details shows besides the item: whether it plays, its files and its filmstrip. */
  async describe(viewer, itemId) {
    const clip = await this.#require(viewer, itemId);
    const { version, sourceName } = clip;
    const status = await this.developing.stateOf(clip);
    const canBePictured =
      status.state === 'ready' &&
      !version.files.some(file => file.isOnlineOnly);
    return {
      fraction: null,
      reason: null,
      ...status,
      sourceName,
      ...sizeOf(version),
      filmstrip: (canBePictured ? filmstripOf(version) : []).map(picture => ({
        atSec: picture.atSec,
        url: this.addresses.ofPicture(viewer, itemId, picture),
      })),
    };
  }

  async develop(viewer, itemId) {
    await this.developing.hurry(await this.#require(viewer, itemId));
  }

  async #require(viewer, itemId) {
    const { kind } = await this.access.requireItem(viewer, itemId);
    if (kind !== 'rawClip') {
      throw new NotFoundException('That item is not a camera clip.');
    }
    return this.developing.clipOf(itemId);
  }

  #entryOf({ id, camera, format }) {
    const { state, fraction } = this.proxies.progressOf(id);
    return {
      id,
      camera,
      format,
      developedFraction: state === 'developing' ? fraction : null,
    };
  }
}
