import {
  ConflictException,
  Dependencies,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import { Clock } from '../core/clock';
import { ItemSummaries } from '../items/itemSummaries';
import { pageByTime } from '../items/pageByTime';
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

/** The viewer's new order, with the entries that are hidden from them back in their places. */
function withHiddenEntries(itemIds, stored) {
  const hiddenIds = new Set(stored.hiddenIds);
  const merged = itemIds.filter(id => !hiddenIds.has(id));
  stored.itemIds.forEach((id, place) => {
    if (hiddenIds.has(id)) {
      merged.splice(place, 0, id);
    }
  });
  return merged;
}

@Injectable()
@Dependencies(PlaylistsRepository, ItemSummaries, Clock)
export class PlaylistsService {
  constructor(repository, summaries, clock) {
    this.repository = repository;
    this.summaries = summaries;
    this.clock = clock;
  }

  /** The viewer's playlists without their entries, the last changed first. */
  async page(viewer, { itemId, ...query }) {
    const [{ rows, nextCursor }, total] = await Promise.all([
      pageByTime(query, range =>
        this.repository.page(viewer, { itemId, ...range }),
      ),
      this.repository.count(viewer.profile.id),
    ]);
    const covers = await this.summaries.describeLists(
      viewer,
      rows.map(row => toEntries(row.coverIds)),
    );
    const items = rows.map((row, index) => ({
      ...omit(row, 'coverIds', 'place'),
      covers: covers[index],
    }));
    return { items, total, nextCursor };
  }

  async get(viewer, id) {
    const [playlist, contents] = await Promise.all([
      this.#withFirstItems(viewer, id),
      this.repository.contentsOf(viewer, id),
    ]);
    return { ...playlist, ...requireFound(contents) };
  }

  async create(viewer, fields) {
    await this.#requireAddable(viewer, uniq(fields.itemIds));
    const { id } = await this.repository.add(
      viewer.profile.id,
      fields,
      this.clock.now(),
    );
    return this.get(viewer, id);
  }

  async change(viewer, id, fields) {
    const stored = requireFound(await this.repository.find(viewer, id));
    // What it already holds may stay, whatever has become of the item since.
    const heldIds = new Set(stored.itemIds);
    await this.#requireAddable(
      viewer,
      uniq(fields.itemIds?.filter(itemId => !heldIds.has(itemId))),
    );
    const itemIds = fields.itemIds && withHiddenEntries(fields.itemIds, stored);
    if (
      !(await this.repository.change(
        id,
        { ...fields, itemIds },
        this.clock.now(),
      ))
    ) {
      throw new ConflictException(
        'This playlist was changed on another device. Load it again, then repeat your change.',
      );
    }
    return this.get(viewer, id);
  }

  async remove(viewer, id) {
    requireFound(await this.repository.remove(viewer.profile.id, id));
  }

  async #withFirstItems(viewer, id) {
    const { coverIds, ...playlist } = requireFound(
      await this.repository.findAsSeen(viewer, id),
    );
    const firstIds = uniq(playlist.itemIds.slice(0, FIRST_ENTRIES));
    const [covers, firstItems] = await this.summaries.describeLists(
      viewer,
      [coverIds, firstIds].map(toEntries),
    );
    return { ...playlist, covers, firstItems };
  }

  async #requireAddable(viewer, itemIds) {
    if (
      itemIds.length > 0 &&
      (await this.repository.countAddable(viewer, itemIds)) < itemIds.length
    ) {
      throw new UnprocessableEntityException(
        'A playlist takes only items that are in the library and can be played.',
      );
    }
  }
}
