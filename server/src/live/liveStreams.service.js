import crypto from 'node:crypto';
import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { TicketsService } from '../access/tickets.service';
import { Registry } from '../core/registry';
import { describeChoice } from '../playback/describeChoice';
import { NowPlayingService } from '../playback/nowPlaying.service';
import { PlaybackService } from '../playback/playback.service';
import { requireAddress } from '../subscriptions/sealing/sealedAddresses.service';
import { SubscribedItemsService } from '../subscriptions/subscribedItems.service';
import { decideLive } from './decideLive';
import { LiveSessionsService } from './liveSessions.service';

export const LIVE_TICKET = 'live';
export const LIVE_PLAYLIST = 'live.m3u8';

function requirePart(data) {
  if (!data) {
    throw new NotFoundException('That part of the stream has passed.');
  }
  return data;
}

/** Plays what is live, as HLS: radio, IPTV and YouTube's broadcasts. */
@Injectable()
@Dependencies(
  LiveSessionsService,
  PlaybackService,
  NowPlayingService,
  SubscribedItemsService,
  TicketsService,
)
export class LiveStreamsService {
  #kinds = new Registry();

  constructor(sessions, playback, nowPlaying, items, tickets) {
    this.sessions = sessions;
    this.playback = playback;
    this.nowPlaying = nowPlaying;
    this.items = items;
    this.tickets = tickets;
  }

  onModuleInit() {
    this.nowPlaying.addSessions(this.sessions);
  }

  /**
   * Takes on the live items of a kind. `findTarget(item, signal)` gives the
   * Fetcher's target for a subscribed item, and is asked again at each reconnection.
   */
  addKind(kind, { findTarget, isSoundOnly }) {
    this.#kinds.set(kind, { findTarget, isSoundOnly });
    this.playback.addLivePlayer(kind, (viewer, item, request) =>
      this.#start(viewer, item, request),
    );
  }

  songTitleOf(itemId) {
    return this.sessions.broadcastOf(itemId)?.songTitle ?? null;
  }

  async playlist(viewer, ticket) {
    const session = this.#join(viewer, ticket);
    return (await this.sessions.windowFor(session, ticket.plan)).playlist();
  }

  segment(viewer, ticket, no) {
    const data = requirePart(this.sessions.play(ticket.sessionId)?.segment(no));
    this.nowPlaying.note(viewer, ticket);
    return data;
  }

  header(ticket, runNo) {
    return requirePart(this.sessions.play(ticket.sessionId)?.header(runNo));
  }

  async #start(viewer, { id: itemId, kind }, request) {
    const sessionId = crypto.randomUUID();
    const session = this.#join(viewer, { sessionId, itemId, kind });
    this.sessions.leaveOtherChannels(session);
    const choice = await this.#tuneIn(session, request);
    const details = { sessionId, kind, plan: choice.plan };
    const ticket = this.tickets.issue(LIVE_TICKET, viewer, itemId, { details });
    return {
      ...describeChoice(choice),
      sessionId,
      url: `live/${ticket}/${LIVE_PLAYLIST}`,
      isLive: true,
      durationSec: 0,
      subtitleTracks: [],
    };
  }

  async #tuneIn(session, request) {
    try {
      const { probe } = await session.broadcast.reception();
      const choice = decideLive(probe, request);
      await this.sessions.windowFor(session, choice.plan);
      return choice;
    } catch (error) {
      this.sessions.close(session);
      throw error;
    }
  }

  #join({ deviceId }, { sessionId, itemId, kind }) {
    const { findTarget, isSoundOnly } = this.#kinds.get(kind);
    const findItsTarget = async signal => {
      const item = await this.items.find(itemId);
      if (!item) {
        throw new NotFoundException('Its subscription has been removed.');
      }
      requireAddress(item);
      return findTarget(item, signal);
    };
    return this.sessions.join(
      { id: sessionId, deviceId, itemId },
      { isSoundOnly, findTarget: findItsTarget },
    );
  }
}
