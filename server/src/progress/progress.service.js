import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { progressAfter } from '../../../contract/progressAfter';
import { dateOfAct, isFinished } from '../../../contract/progressRules';
import { AccessService } from '../access/access.service';
import { Clock } from '../core/clock';
import { HistoryService } from '../history/history.service';
import { ItemMediaService } from '../items/itemMedia.service';
import { ProgressRepository } from './progress.repository';

@Injectable()
@Dependencies(
  ProgressRepository,
  AccessService,
  ItemMediaService,
  HistoryService,
  Clock,
)
export class ProgressService {
  constructor(repository, access, media, history, clock) {
    this.repository = repository;
    this.access = access;
    this.media = media;
    this.history = history;
    this.clock = clock;
  }

  /** Resolves to the progress that now stands, which may be a later one. */
  async report(viewer, { itemId, versionId, positionSec, ...dating }) {
    const item = await this.#requireItem(viewer, itemId);
    const ending = await this.media.endingOf(item, versionId);
    const updatedAt = dateOfAct(dating, this.#nowMs());
    await this.#apply(viewer, [item.id], {
      type: 'played',
      positionSec,
      finished: isFinished(positionSec, ending),
      updatedAt,
    });
    if (positionSec > 0) {
      await this.history.record(viewer, item.id, updatedAt);
    }
    return this.repository.find(viewer.profile.id, item.id);
  }

  /** Makes or undoes a mark on an item, or on each part of a series, an album or a podcast. */
  async mark(viewer, { type, itemId, markId = randomUUID(), ...dating }) {
    const item = await this.#requireItem(viewer, itemId);
    const itemIds = await this.repository.playableIdsOf(viewer, item);
    const updatedAt = dateOfAct(dating, this.#nowMs());
    await this.#apply(viewer, itemIds, { type, markId, updatedAt });
  }

  /** Takes what was done offline in a profile that has since closed, and tells nothing back. */
  async handIn(viewer, profileId, act) {
    const former = await this.access.formerViewer(viewer, profileId);
    await (act.type === 'played'
      ? this.report(former, act)
      : this.mark(former, act));
  }

  #apply(viewer, itemIds, act) {
    return this.repository.change(viewer.profile.id, itemIds, progress =>
      progressAfter(progress, act, this.#nowMs()),
    );
  }

  #nowMs() {
    return this.clock.now().getTime();
  }

  // A download is watched whether or not its drive is plugged in at home.
  #requireItem(viewer, itemId) {
    return this.access.requireItem(viewer, itemId, { mayBeMissing: true });
  }
}
