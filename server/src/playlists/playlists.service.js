import {
  ConflictException,
  Dependencies,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import difference from 'lodash/difference';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import { Clock } from '../core/clock';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { BY_TIME, pageByPlace } from '../items/paging';
import { PlaylistsRepository } from './playlists.repository';

// A playlist comes with the items of this many entries; the rest are looked up.
const FIRST_ENTRIES = 100;

const toEntries = ids => ids.map(id => ({ id }));

function requireFound(playlist) {
  if (!playlist) {
    throw new NotFoundException('That playlist no longer exists.');
  }
  return playlist;
}

@Injectable()
@Dependencies(PlaylistsRepository, ItemSummariesService, Clock)
export class PlaylistsService {
  constructor(repository, summaries, clock) {
    this.repository = repository;
    this.summaries = summaries;
    this.clock = clock;
  }

  /** The viewer's playlists without their entries, the last changed first. */
  async page(viewer, { itemId, ...query }) {
    const { rows, ...page } = await pageByPlace(query, {
      ...BY_TIME,
      read: range => this.repository.page(viewer, { itemId, ...range }),
      count: () => this.repository.count(viewer.profile.id),
    });
    const covers = await this.summaries.describeLists(
      viewer,
      rows.map(row => toEntries(row.coverIds)),
    );
    const items = rows.map((row, index) => ({
      ...omit(row, 'coverIds', 'place'),
      covers: covers[index],
    }));
    return { items, ...page };
  }

  async get(viewer, id) {
    const found = requireFound(await this.repository.find(viewer, id));
    const { hiddenIds, coverIds, ...playlist } = found;
    const itemIds = difference(found.itemIds, hiddenIds);
    const firstIds = uniq(itemIds.slice(0, FIRST_ENTRIES));
    const [covers, firstItems] = await this.summaries.describeLists(
      viewer,
      [coverIds, firstIds].map(toEntries),
    );
    return { ...playlist, itemIds, covers, firstItems };
  }

  async create(viewer, given) {
    const fields = await this.#withCurrentIds(given);
    await this.#requireAddable(viewer, uniq(fields.itemIds));
    const { id } = await this.repository.add(
      viewer.profile.id,
      fields,
      this.clock.now(),
    );
    return this.get(viewer, id);
  }

  async change(viewer, id, given) {
    const fields = await this.#withCurrentIds(given);
    const heldIds = requireFound(
      await this.repository.itemIdsOf(viewer.profile.id, id),
    );
    const itemIds =
      fields.itemIds &&
      (await this.#newEntries(viewer, heldIds, fields.itemIds));
    const now = this.clock.now();
    const saved = await this.repository.change(id, { ...fields, itemIds }, now);
    if (!saved) {
      throw new ConflictException(
        'This playlist was changed on another device. Load it again, then repeat your change.',
      );
    }
    return this.get(viewer, id);
  }

  async remove(viewer, id) {
    requireFound(await this.repository.remove(viewer.profile.id, id));
  }

  /** A phone may name an item that has since been merged into another. */
  async #withCurrentIds({ itemIds, ...fields }) {
    return itemIds
      ? { ...fields, itemIds: await this.repository.currentIdsOf(itemIds) }
      : fields;
  }

  /** The entries that the viewer sent, with those hidden from them back in their places. */
  async #newEntries(viewer, heldIds, sentIds) {
    // What it already holds may stay, whatever has become of the item since.
    await this.#requireAddable(viewer, uniq(difference(sentIds, heldIds)));
    const leftOutIds = difference(heldIds, sentIds);
    const hiddenIds = new Set(
      await this.repository.hiddenAmong(viewer, leftOutIds),
    );
    const merged = [...sentIds];
    heldIds.forEach((id, place) => {
      if (hiddenIds.has(id)) {
        merged.splice(place, 0, id);
      }
    });
    return merged;
  }

  async #requireAddable(viewer, itemIds) {
    const addableCount = await this.repository.countAddable(viewer, itemIds);
    if (addableCount < itemIds.length) {
      throw new UnprocessableEntityException(
        'A playlist takes only items that are in the library and can be played.',
      );
    }
  }
}
