import fs from 'node:fs/promises';
import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import range from 'lodash/range';
import pLimit from 'p-limit';
import { VIDEO_FILE_KINDS } from '../../../contract/kinds';
import { TicketsService } from '../access/tickets.service';
import { DerivedFilesService } from '../derived/derivedFiles.service';
import { EnrichmentService } from '../enrich/enrichment.service';
import { MediaService } from '../media/media.service';
import { pictureNameIn, revisionOf } from '../media/versions';
import { layoutOf } from './layout';
import { SheetMakerService } from './sheetMaker.service';

export const PREVIEWS_TICKET = 'previews';

const SHEETS_AT_ONCE = 2;

/** The small pictures that the scrubber shows. */
@Injectable()
@Dependencies(
  SheetMakerService,
  DerivedFilesService,
  MediaService,
  TicketsService,
  EnrichmentService,
)
export class PreviewsService {
  #inTurn = pLimit(SHEETS_AT_ONCE);

  constructor(maker, derived, media, tickets, enrichment) {
    this.maker = maker;
    this.derived = derived;
    this.media = media;
    this.tickets = tickets;
    this.enrichment = enrichment;
  }

  onModuleInit() {
    this.enrichment.addStep({
      name: 'previews',
      order: 50,
      isHeavy: true,
      kinds: VIDEO_FILE_KINDS,
      run: async ({ itemId, versionId }, signal) =>
        this.makeAll(await this.media.open(itemId, versionId), signal),
    });
  }

  /**
   * Null, or `{ everySec, columns, rows, width, height, sheetUrls }`. The width
   * and height are one picture's. The pictures fill each sheet row by row, and
   * picture n shows the time n × everySec. A missing sheet is made on request.
   */
  describe(viewer, itemId, version) {
    const layout = layoutOf(version);
    // For a subscription's video, making them would download all of it.
    if (!layout || version.isWeb) {
      return null;
    }
    const { sheetCount, ...grid } = layout;
    const ticket = this.tickets.issue(PREVIEWS_TICKET, viewer, itemId, {
      details: { versionId: version.id, revision: revisionOf(version) },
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

  async makeAll(version, signal) {
    for (const sheetNo of range(layoutOf(version)?.sheetCount ?? 0)) {
      await this.#sheet(version, sheetNo, { signal, isBackground: true });
    }
  }

  #sheet(version, sheetNo, { signal, isBackground } = {}) {
    const name = pictureNameIn(version, `preview-${sheetNo}`);
    const draw = (stop, how) =>
      this.maker.draw(version, sheetNo, { signal: stop, ...how });
    return this.derived.get(version, `${name}.jpg`, {
      signal,
      isBackground,
      make: async (target, stop, how) =>
        fs.writeFile(target, await this.#inTurn(draw, stop, how)),
    });
  }
}
