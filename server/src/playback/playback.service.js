import crypto from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { device } from '../../../contract/playback';
import { AccessService } from '../access/access.service';
import { MediaService } from '../media/media.service';
import { NothingToPlayException } from '../media/unplayable';
import { isOneFile } from '../media/versions';
import { extensionOf } from '../reading/paths';
import { MEDIA_PLAYLIST } from '../streaming/playlists';
import { StreamSessionsService } from '../streaming/streamSessions.service';
import { StreamsService } from '../streaming/streams.service';
import { findTrack } from '../subtitles/tracksOf';
import { decide } from './decide';
import { DeliveryService } from './delivery.service';
import { describeChoice } from './describeChoice';
import { versionFor } from './versionFor';
import { ViewingAidsService } from './viewingAids.service';

/** What /stream promises: segments of H.264 and AAC, and never a whole file. */
const PLAIN_HLS_PLAYER = device.parse({ containers: [], audio: ['aac'] });

const UNPROBED = { method: 'direct', quality: 'original', isUnprobed: true };

/** A play is one viewing of an item. Its `plan` says how it is sent: see decide.js. */
const newPlay = (itemId, { version, plan, startSec }) => ({
  sessionId: crypto.randomUUID(),
  itemId,
  version,
  plan,
  startSec,
});

/** Decides how an item will be played, and gives an address that DeliveryService serves. */
@Injectable()
@Dependencies(
  AccessService,
  MediaService,
  StreamsService,
  StreamSessionsService,
  DeliveryService,
  ViewingAidsService,
)
export class PlaybackService {
  #livePlayerByKind = new Map();

  constructor(access, media, streams, sessions, delivery, aids) {
    this.access = access;
    this.media = media;
    this.streams = streams;
    this.sessions = sessions;
    this.delivery = delivery;
    this.aids = aids;
  }

  /** Live items of this kind are played by `start(viewer, item, request)`. */
  addLivePlayer(kind, start) {
    this.#livePlayerByKind.set(kind, start);
  }

  async start(viewer, itemId, request) {
    const live = await this.startIfLive(viewer, itemId, request);
    if (live) {
      return live;
    }
    const choice = await this.#chooseAmongVersions(viewer, itemId, request);
    const play = newPlay(itemId, choice);
    await this.#begin(viewer, play);
    return this.#describe(viewer, play, choice);
  }

  /** What `start` gives for a live item, and null for any other. */
  async startIfLive(viewer, itemId, request) {
    const item = await this.access.requireItem(viewer, itemId);
    const start = item.isLive && this.#livePlayerByKind.get(item.kind);
    return start
      ? start(viewer, item, { device: PLAIN_HLS_PLAYER, ...request })
      : null;
  }

  /**
   * The address of a track's own file, with no wait for ffprobe. Null unless the
   * scan found it to be in one of the `containers`, with one of the `audio` codecs.
   */
  async startUnprobed(viewer, { itemId, versionId }, { containers, audio }) {
    const version = await this.media.find(itemId, versionId);
    const { container, codec } = version.files[0].headerFormat ?? {};
    const isPlayable = containers.includes(container) && audio.includes(codec);
    if (!isPlayable || !isOneFile(version)) {
      return null;
    }
    await this.delivery.requireReachable(version);
    const play = newPlay(itemId, { version, plan: UNPROBED });
    await this.#begin(viewer, play);
    return this.#addressOf(viewer, play);
  }

  /** The address of HLS for a client that has not said what it can play. */
  async startPlainHls(viewer, itemId, query) {
    const request = { ...query, device: PLAIN_HLS_PLAYER };
    const play = newPlay(itemId, await this.choose(viewer, itemId, request));
    await this.#begin(viewer, play);
    return this.#addressOf(viewer, play, MEDIA_PLAYLIST);
  }

  /**
   * Makes the first segments before Play is pressed, and answers as `start`
   * does, or with null. The play counts as begun once its address is used.
   * `cutsSec` are the times at which those segments start.
   */
  async prepare(viewer, itemId, request, neighbour) {
    if (!(await this.#canBePrepared(viewer, itemId, request))) {
      return null;
    }
    const choice = await this.#chooseAmongVersions(viewer, itemId, request);
    const play = newPlay(itemId, choice);
    const cutsSec =
      play.plan.method === 'direct'
        ? []
        : this.sessions.prepare({
            ...(await this.#sessionDetailsOf(viewer, play)),
            neighbour,
          });
    return cutsSec && { ...this.#describe(viewer, play, choice), cutsSec };
  }

  /** A version's file, as `sendFile` takes it, or null where it has several. */
  async startWholeFile(viewer, itemId, versionId) {
    await this.access.requireItem(viewer, itemId);
    const version = await this.media.find(itemId, versionId);
    return isOneFile(version)
      ? this.delivery.wholeFile(viewer, itemId, version.files[0])
      : null;
  }

  /** A choice: what `decide` gives for a request, with its `version` and `startSec`. */
  async choose(viewer, itemId, request) {
    const item = await this.access.requireItem(viewer, itemId);
    if (item.kind === 'photo') {
      throw new NothingToPlayException();
    }
    const version = await this.media.open(itemId, request.versionId);
    await this.delivery.requireReachable(version);

    // Only subtitles that are pictures are burned in. The player draws text.
    const isPicture = findTrack(version, request.burnSubtitleId)?.isPicture;
    const options = isPicture ? request : { ...request, burnSubtitleId: null };
    let decision = decide(version, options);
    if (decision.needsIndex && !(await this.streams.keyframesOf(version))) {
      decision = decide(version, options, { hasIndex: false });
    }
    return { ...decision, version, startSec: request.startSec };
  }

  async #chooseAmongVersions(viewer, itemId, request) {
    const suited =
      !request.versionId &&
      versionFor(await this.media.versionsOf(itemId), request.device);
    const choose = versionId =>
      this.choose(viewer, itemId, { ...request, versionId });
    // The version that suits the device may be offline. The best one then plays.
    return suited
      ? choose(suited.id).catch(() => choose())
      : choose(request.versionId);
  }

  /** Looking at an item must not tune in to it, or make a sync client download it. */
  async #canBePrepared(viewer, itemId, { versionId }) {
    const { isLive } = await this.access.requireItem(viewer, itemId);
    if (isLive) {
      return false;
    }
    const files = (await this.media.versionsOf(itemId))
      .filter(({ id }) => !versionId || id === versionId)
      .flatMap(version => version.files ?? []);
    return !(await this.media.wouldDownload(files));
  }

  async #sessionDetailsOf({ deviceId }, play) {
    const { sessionId, version, plan, startSec } = play;
    const stream = await this.streams.open(version, plan);
    return { id: sessionId, deviceId, stream, startSec };
  }

  async #begin(viewer, play) {
    if (play.plan.method !== 'direct') {
      this.sessions.begin(await this.#sessionDetailsOf(viewer, play));
    }
    this.delivery.notePlaying(viewer, play);
  }

  #addressOf(viewer, play, playlist = 'master.m3u8') {
    const original = `original.${extensionOf(play.version.files[0].path)}`;
    const name = play.plan.method === 'direct' ? original : playlist;
    return `media/${this.delivery.ticketFor(viewer, play)}/${name}`;
  }

  #describe(viewer, play, choice) {
    return {
      sessionId: play.sessionId,
      url: this.#addressOf(viewer, play),
      ...describeChoice(choice),
      ...this.aids.describe(viewer, play.itemId, play.version),
    };
  }
}
