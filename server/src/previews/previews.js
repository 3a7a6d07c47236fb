import fs from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import range from 'lodash/range';
import pLimit from 'p-limit';
import { Tickets } from '../access/tickets';
import { Log } from '../core/log';
import { DerivedFiles, revisionOf } from '../derived/derivedFiles';
import { Enrichment } from '../enrich/enrichment';
import { MediaService } from '../media/media.service';
import { layoutOf } from './layout';
import { SheetMaker } from './sheetMaker';

export const PREVIEWS_TICKET = 'previews';

const SHEETS_AT_ONCE = 2;
const PLAYBACK_HEAD_START_MS = 10_000;

/** The small pictures that the scrubber shows. */
@Injectable()
@Dependencies(SheetMaker, DerivedFiles, MediaService, Tickets, Enrichment, Log)
export class Previews {
  #inTurn = pLimit(SHEETS_AT_ONCE);
  #latestOpening = new AbortController();

  constructor(maker, derived, media, tickets, enrichment, log) {
    this.maker = maker;
    this.derived = derived;
    this.media = media;
    this.tickets = tickets;
    this.enrichment = enrichment;
    this.log = log;
  }

  onModuleInit() {
    this.enrichment.addStep({
      name: 'previews',
      order: 50,
      kinds: ['movie', 'episode', 'extra', 'homevideo'],
      run: async ({ itemId, versionId }, signal) =>
        this.#makeAll(await this.media.open(itemId, versionId), signal),
    });
  }

  onModuleDestroy() {
    this.#latestOpening.abort();
  }

  /**
   * Null, or `{ everySec, columns, rows, width, height, sheetUrls }`, the size
   * being one picture's. Picture n, counted along the rows of sheet after sheet,
   * stands for the time from n × everySec. A sheet that is asked for before it
   * is ready is made then.
   */
  describe(viewer, itemId, version) {
    const layout = layoutOf(version);
    if (!layout) {
      return null;
    }
    this.#makeSoon(version);
    const { sheetCount, ...grid } = layout;
    const details = { versionId: version.id, revision: revisionOf(version) };
    const ticket = this.tickets.issue(PREVIEWS_TICKET, viewer, itemId, {
      details,
    });
    return {
      ...grid,
      sheetUrls: range(sheetCount).map(
        sheetNo => `previews/${ticket}/${sheetNo}.jpg`,
      ),
    };
  }

  /** The JPEG behind one of `sheetUrls`. */
  async readSheet({ itemId, versionId, revision }, sheetNo) {
    const version = await this.media.open(itemId, versionId);
    if (
      revision !== revisionOf(version) ||
      sheetNo >= layoutOf(version).sheetCount
    ) {
      throw new NotFoundException('This video has no such preview.');
    }
    return fs.readFile(await this.#sheet(version, sheetNo));
  }

  /** Only the video opened last is hurried; enriching gets to the others. */
  #makeSoon(version) {
    this.#latestOpening.abort();
    this.#latestOpening = new AbortController();
    const { signal } = this.#latestOpening;
    sleep(PLAYBACK_HEAD_START_MS, null, { signal })
      .then(() => this.#makeAll(version, signal))
      .catch(err => this.log.debug({ err }, 'Previews were not made ready'));
  }

  async #makeAll(version, signal) {
    for (const sheetNo of range(layoutOf(version)?.sheetCount ?? 0)) {
      await this.#sheet(version, sheetNo, signal);
    }
  }

  #sheet(version, sheetNo, signal) {
    return this.derived.get(version, `preview-${sheetNo}.jpg`, {
      signal,
      make: async (target, stop) =>
        fs.writeFile(
          target,
          await this.#inTurn(() => this.maker.draw(version, sheetNo, stop)),
        ),
    });
  }
}
