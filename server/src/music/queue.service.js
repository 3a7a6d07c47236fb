import { ConflictException, Dependencies, Injectable } from '@nestjs/common';
import { playbackRequest } from '../../../contract/playback';
import { TicketsService } from '../access/tickets.service';
import { PlaybackService } from '../playback/playback.service';
import { extensionOf } from '../reading/paths';
import { likelySupportFor } from './likelyFormat';
import { MusicRepository } from './music.repository';

export const QUEUE_TICKET = 'queue';

const NO_SUPPORT = { containers: [], audio: [] };

/**
 * Addresses for a whole queue, made without opening a file. Each leads to the
 * track's stream, which is begun only when a player gets that far.
 */
@Injectable()
@Dependencies(MusicRepository, PlaybackService, TicketsService)
export class QueueService {
  constructor(repository, playback, tickets) {
    this.repository = repository;
    this.playback = playback;
    this.tickets = tickets;
  }

  async addresses(viewer, { itemIds, device }) {
    const found = await Promise.all([
      this.repository.filesOf(viewer, itemIds),
      this.repository.enclosuresOf(viewer, itemIds),
    ]);
    const files = found.flat();
    const urls = new Map(
      files.map(file => [file.itemId, this.#urlOf(viewer, file, device)]),
    );
    return {
      addresses: [...new Set(itemIds)].map(itemId => ({
        itemId,
        url: urls.get(itemId) ?? null,
      })),
    };
  }

  /** The address of the stream that a ticket stands for. */
  async begin(viewer, ticket) {
    const { versionId, support } = ticket;
    // A podcast's episode has no version, and no scan has read it.
    const url =
      versionId && support
        ? await this.playback.startUnprobed(viewer, ticket, support)
        : null;
    return url ?? this.#probeAndBegin(viewer, ticket);
  }

  async #probeAndBegin(viewer, { itemId, versionId, support }) {
    const device = support ?? NO_SUPPORT;
    const request = playbackRequest.parse({ device, versionId });
    const { url, method } = await this.playback.start(viewer, itemId, request);
    // A player that expects a file can't be handed a playlist.
    if (support && method !== 'direct') {
      throw new ConflictException(
        'This track has to be converted. Ask for its address again.',
      );
    }
    return url;
  }

  #urlOf(viewer, file, device) {
    const support = likelySupportFor(file, device);
    const ticket = this.tickets.issue(QUEUE_TICKET, viewer, file.itemId, {
      details: { versionId: file.versionId, support },
    });
    const name = support
      ? `original.${extensionOf(file.path)}`
      : 'converted.m3u8';
    return `music/play/${ticket}/${name}`;
  }
}
