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
import { ItemSummariesService } from '../items/itemSummaries.service';
import { BY_TIME, pageByPlace } from '../items/paging';
import { PlaylistsRepository } from './playlists.repository';

const toEntries = ids => ids.map(id => ({ id }));

// lodash's `difference` takes several times as long over thousands of ids.
function difference(ids, otherIds) {
  const others = new Set(otherIds);
  return ids.filter(id => !others.has(id));
}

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
    const [found, opening] = await Promise.all([
      this.#withTotals(viewer, id),
      this.#openingOf(viewer, id),
    ]);
    return { ...found, ...opening };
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
    const saving = this.#save(viewer, id, fields);
    if (!fields.itemIds) {
      await saving;
      return this.get(viewer, id);
    }
    // Adding up thousands of entries takes as long as saving them.
    const [sent, saved, opening] = await Promise.all([
      this.#withTotals(viewer, id, fields.itemIds),
      saving,
      saving.then(() => this.#openingOf(viewer, id)),
    ]);
    return { ...sent, ...saved, ...opening };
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

  async #save(viewer, id, fields) {
    const stored = requireFound(
      await this.repository.find(viewer.profile.id, id),
    );
    const itemIds =
      fields.itemIds &&
      (await this.#newEntries(viewer, stored.itemIds, fields.itemIds));
    const now = this.clock.now();
    const saved = await this.repository.change(id, { ...fields, itemIds }, now);
    if (!saved) {
      throw new ConflictException(
        'This playlist was changed on another device. Load it again, then repeat your change.',
      );
    }
    return saved;
  }

  async #withTotals(viewer, id, sentIds) {
    const { itemIds, hiddenIds, ...playlist } = requireFound(
      await this.repository.findWithTotals(viewer, id, sentIds),
    );
    return { ...playlist, itemIds: difference(itemIds, hiddenIds) };
  }

  async #openingOf(viewer, id) {
    const { coverIds, firstIds } = requireFound(
      await this.repository.findOpening(viewer, id),
    );
    const [covers, firstItems] = await this.summaries.describeLists(
      viewer,
      [coverIds, uniq(firstIds)].map(toEntries),
    );
    return { covers, firstItems };
  }

  /** The entries that the viewer sent, with those hidden from them back in their places. */
  async #newEntries(viewer, heldIds, sentIds) {
    // What it already holds may stay, whatever has become of the item since.
    await this.#requireAddable(viewer, uniq(difference(sentIds, heldIds)));
    const hiddenIds = await this.repository.hiddenAmong(
      viewer,
      difference(heldIds, sentIds),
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
