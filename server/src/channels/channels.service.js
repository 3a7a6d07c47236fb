import {
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import range from 'lodash/range';
import pLimit from 'p-limit';
import { fieldsAfter, MAX_CHANNEL_NUMBER } from '../../../contract/channels';
import { ChannelsRepository } from './channels.repository';
import { NoSuchChannelException } from './noSuchChannel';
import { PlanningService } from './planning.service';
import { presentChannel } from './presentChannel';
import { SchedulesRepository } from './schedules.repository';

const MAX_CHANNELS = 200;

function refuseIf(problem) {
  if (problem) {
    throw new UnprocessableEntityException(problem);
  }
}

function nextNumberAfter(channels) {
  const numbers = channels.map(channel => channel.number);
  const highest = Math.max(0, ...numbers);
  return highest < MAX_CHANNEL_NUMBER
    ? highest + 1
    : range(1, MAX_CHANNEL_NUMBER).find(number => !numbers.includes(number));
}

function requireFreeNumber({ id, number }, channels) {
  const other = channels.find(one => one.number === number && one.id !== id);
  refuseIf(
    other && `Channel ${number} is ${other.name}. Choose another number.`,
  );
}

/** Makes the owner's changes to channels. */
@Injectable()
@Dependencies(ChannelsRepository, SchedulesRepository, PlanningService)
export class ChannelsService {
  /** Every change to a channel or its schedule goes through this, one at a time. */
  inTurn = pLimit(1);

  constructor(channels, schedules, planning) {
    this.channels = channels;
    this.schedules = schedules;
    this.planning = planning;
  }

  create(fields) {
    return this.inTurn(async () => {
      const all = await this.channels.all();
      refuseIf(
        all.length >= MAX_CHANNELS &&
          `A server has room for ${MAX_CHANNELS} channels. Delete one first.`,
      );
      const number = fields.number ?? nextNumberAfter(all);
      requireFreeNumber({ number }, all);
      return this.#save({ ...fields, number });
    });
  }

  change(id, changes) {
    return this.inTurn(async () => {
      const all = await this.channels.all();
      const before = all.find(channel => channel.id === id);
      if (!before) {
        throw new NoSuchChannelException();
      }
      const fields = fieldsAfter(before, changes);
      requireFreeNumber(fields, all);
      return this.#save(fields, before);
    });
  }

  async remove(id) {
    if (!(await this.inTurn(() => this.channels.remove(id)))) {
      throw new NoSuchChannelException();
    }
  }

  async #save(fields, before) {
    const { channel, schedule, stamp, problem, isKept } =
      await this.planning.draft(fields, before);
    refuseIf(problem);
    return this.channels.transaction(async queries => {
      const saved = await this.channels.save(queries, channel);
      if (!isKept) {
        await this.channels.saveStamp(queries, saved.id, stamp);
        await this.schedules.store(queries, saved.id, schedule);
      }
      return presentChannel(saved);
    });
  }
}
