import { Dependencies, Injectable } from '@nestjs/common';
import { fieldsAfter } from '../../../contract/channels';
import { AudienceService } from './audience.service';
import { ChannelsRepository } from './channels.repository';
import { problemWithPlace, requireAmong } from './dial';
import { ListingsService } from './listings.service';
import { PlanningService } from './planning.service';
import { countTooLong } from './schedule/fitting';
import { lengthMsOf, slotsOf } from './schedule/runs';

const SLOTS_OF_CHANNEL = 5;
const SLOTS_OF_BLOCK = 3;

const sizeOf = pool => ({
  itemCount: pool.length,
  durationSec: lengthMsOf(pool) / 1000,
});

/** Shows the owner what saving a channel would give. It changes nothing. */
@Injectable()
@Dependencies(
  ChannelsRepository,
  PlanningService,
  ListingsService,
  AudienceService,
)
export class PreviewService {
  constructor(channels, planning, listings, audience) {
    this.channels = channels;
    this.planning = planning;
    this.listings = listings;
    this.audience = audience;
  }

  /** `problem` is why saving would be refused, or null. With one, there are no slots. */
  async of(viewer, { channelId, ...given }) {
    const all = await this.channels.all();
    const before = channelId && requireAmong(all, channelId);
    const fields = before ? fieldsAfter(before, given) : given;
    const draft = await this.planning.draft(fields, before);
    const { channel, plan } = draft;
    const problem = problemWithPlace(fields, all) ?? draft.problem ?? null;
    const schedule = problem ? null : draft.schedule;
    const [, ...blocks] = plan?.mixes ?? [];
    const comingSlots = (limit, wanted) =>
      schedule
        ? slotsOf(schedule.runs, { fromMs: plan.nowMs, limit, wanted })
        : [];
    const [whole, ...ofBlocks] = await this.listings.describe(viewer, [
      comingSlots(SLOTS_OF_CHANNEL, entry => !entry.isFiller),
      ...blocks.map(({ id }) =>
        comingSlots(
          SLOTS_OF_BLOCK,
          entry => entry.blockId === id && !entry.isFiller,
        ),
      ),
    ]);
    return {
      problem,
      ...sizeOf(plan?.programmes ?? []),
      slots: whole.slots,
      blocks: blocks.map((block, at) => ({
        ...sizeOf(block.pool),
        slots: ofBlocks[at].slots,
      })),
      fillerCount: plan?.filler.length ?? 0,
      tooLongCount: plan ? countTooLong(plan) : 0,
      hiddenFrom: plan
        ? await this.audience.hiddenFrom(channel, schedule?.runs ?? [])
        : [],
    };
  }
}
