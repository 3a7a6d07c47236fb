import {
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import { fieldsAfter } from '../../../contract/channels';
import { ChannelsRepository } from './channels.repository';
import { nextNumberAfter, problemWithPlace, requireAmong } from './dial';
import { LogosService } from './logos/logos.service';
import { NoSuchChannelException } from './noSuchChannel';
import { PlanningService } from './planning.service';
import { presentChannel } from './presentChannel';
import { SchedulesRepository } from './schedules.repository';

function refuseIf(problem) {
  if (problem) {
    throw new UnprocessableEntityException(problem);
  }
}

/** Makes the owner's changes to channels. */
@Injectable()
@Dependencies(
  ChannelsRepository,
  SchedulesRepository,
  PlanningService,
  LogosService,
)
export class ChannelsService {
  /** Every change to a channel or its schedule goes through this, one at a time. */
  inTurn = pLimit(1);

  constructor(channels, schedules, planning, logos) {
    this.channels = channels;
    this.schedules = schedules;
    this.planning = planning;
    this.logos = logos;
  }

  async create(fields) {
    const logo = await this.logos.prepare(fields.logo);
    return this.inTurn(async () => {
      const all = await this.channels.all();
      refuseIf(problemWithPlace(fields, all));
      const number = fields.number ?? nextNumberAfter(all);
      return this.#save({ ...fields, number }, logo);
    });
  }

  async change(id, changes) {
    const logo = await this.logos.prepare(changes.logo);
    return this.inTurn(() => this.#change(id, changes, logo));
  }

  async remove(id) {
    if (!(await this.inTurn(() => this.channels.remove(id)))) {
      throw new NoSuchChannelException();
    }
  }

  /** A scan or a deleted playlist may rewrite the rules meanwhile, and then it starts over. */
  async #change(id, changes, logo) {
    const all = await this.channels.all();
    const before = requireAmong(all, id);
    const fields = fieldsAfter(before, changes);
    refuseIf(problemWithPlace(fields, all));
    const saved = await this.#save(fields, logo, before);
    return saved ?? this.#change(id, changes, logo);
  }

  /** Null if the stored channel is no longer as it was `before`. */
  async #save(fields, logo, before) {
    const { channel, schedule, stamp, problem, isKept } =
      await this.planning.draft(fields, before);
    refuseIf(problem);
    return this.channels.transaction(async queries => {
      if (
        before &&
        !isEqual(await this.channels.lock(queries, before.id), before)
      ) {
        return null;
      }
      const saved = await this.channels.save(queries, channel);
      if (!isKept) {
        await this.channels.saveStamp(queries, saved.id, stamp);
        await this.schedules.store(queries, saved.id, schedule);
      }
      return presentChannel(await this.logos.store(queries, saved, logo));
    });
  }
}
