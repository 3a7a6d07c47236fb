import { Dependencies, Injectable } from '@nestjs/common';
import { isFinished } from '../../../contract/progressRules';
import { AccessService } from '../access/access.service';
import { Clock } from '../core/clock';
import { HistoryService } from '../history/history.service';
import { ItemMedia } from '../items/itemMedia';
import { notAfter } from './notAfter';
import { ProgressRepository } from './progress.repository';

@Injectable()
@Dependencies(
  ProgressRepository,
  AccessService,
  ItemMedia,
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
  async report(viewer, { itemId, versionId, positionSec, updatedAt }) {
    const item = await this.#requireItem(viewer, itemId);
    const ending = await this.media.endingOf(item, versionId);
    const progress = {
      profileId: viewer.profile.id,
      itemId,
      positionSec,
      finished: isFinished(positionSec, ending),
      updatedAt: notAfter(this.clock.now(), updatedAt),
    };
    const wasLatest = await this.repository.saveIfLatest(progress);
    if (!wasLatest && progress.finished) {
      await this.repository.addLateViewing(progress);
    }
    if (positionSec > 0) {
      await this.history.record(viewer, itemId, progress.updatedAt);
    }
    return this.repository.find(viewer.profile.id, itemId);
  }

  /** Takes what was watched offline in a profile that has since closed, and tells nothing back. */
  async handIn(viewer, profileId, report) {
    await this.report(
      await this.access.formerViewer(viewer, profileId),
      report,
    );
  }

  async dismiss(viewer, itemId) {
    await this.#requireItem(viewer, itemId);
    await this.repository.dismiss(viewer.profile.id, itemId, this.clock.now());
  }

  async markWatched(viewer, itemId) {
    const item = await this.access.requireItem(viewer, itemId);
    await this.repository.markWatched(viewer, item, this.clock.now());
  }

  async markUnwatched(viewer, itemId) {
    const item = await this.access.requireItem(viewer, itemId);
    await this.repository.markUnwatched(viewer, item, this.clock.now());
  }

  // A download is watched whether or not its drive is plugged in at home.
  #requireItem(viewer, itemId) {
    return this.access.requireItem(viewer, itemId, { mayBeMissing: true });
  }
}
