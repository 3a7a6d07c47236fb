import crypto from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { device } from '../../../contract/playback';
import { AccessService } from '../access/access.service';
import { MediaService } from '../media/media.service';
import { NothingToPlayException } from '../media/unplayable';
import { isOneFile } from '../media/versions';
import { MEDIA_PLAYLIST } from '../streaming/playlists';
import { Sessions } from '../streaming/sessions';
import { Streams } from '../streaming/streams';
import { decide } from './decide';
import { DeliveryService } from './delivery.service';
import { describeChoice } from './describeChoice';
import { versionFor } from './versionFor';
import { ViewingAids } from './viewingAids';

/** What /stream promises: segments of H.264 and AAC, and never a whole file. */
const PLAIN_HLS_PLAYER = device.parse({ containers: [], audio: ['aac'] });

/** Decides how an item will be played, and sets that going. */
@Injectable()
@Dependencies(
  AccessService,
  MediaService,
  Streams,
  Sessions,
  DeliveryService,
  ViewingAids,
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
    const { sessionId, folder } = await this.#begin(viewer, itemId, choice);
    return {
      sessionId,
      ...describeChoice(choice, folder),
      ...this.aids.describe(viewer, itemId, choice.version),
    };
  }

  /** What `start` gives for a live item, and null for any other. */
  async startIfLive(viewer, itemId, request) {
    const item = await this.access.requireItem(viewer, itemId);
    const start = item.isLive && this.#livePlayerByKind.get(item.kind);
    return start
      ? start(viewer, item, { device: PLAIN_HLS_PLAYER, ...request })
      : null;
  }

  /** The address of HLS for a client that has not said what it can play. */
  async startPlainHls(viewer, itemId, query) {
    const request = { ...query, device: PLAIN_HLS_PLAYER };
    const choice = await this.choose(viewer, itemId, request);
    const { folder } = await this.#begin(viewer, itemId, choice);
    return `${folder}/${MEDIA_PLAYLIST}`;
  }

  async prepare(viewer, itemId, request) {
    if (!(await this.#canBePrepared(viewer, itemId, request))) {
      return;
    }
    const { version, plan, startSec } = await this.#chooseAmongVersions(
      viewer,
      itemId,
      request,
    );
    if (plan.method !== 'direct') {
      const stream = await this.delivery.openStream(version, plan);
      this.sessions.prepare({ deviceId: viewer.deviceId, stream, startSec });
    }
  }

  /** The one file that holds a version, or null where it has several. */
  async wholeFile(viewer, itemId, versionId) {
    await this.access.requireItem(viewer, itemId);
    const version = await this.media.find(itemId, versionId);
    return isOneFile(version) ? version.files[0] : null;
  }

  /** The `version` and `startSec`, with all that `decide` gives for a request. */
  async choose(viewer, itemId, request) {
    const item = await this.access.requireItem(viewer, itemId);
    if (item.kind === 'photo') {
      throw new NothingToPlayException();
    }
    const version = await this.media.open(itemId, request.versionId);
    await this.delivery.requireReachable(version);

    const isPicture = this.aids.pictureSubtitleParts(
      version,
      request.burnSubtitleId,
    );
    const wishes = isPicture ? request : { ...request, burnSubtitleId: null };
    let decision = decide(version, wishes);
    if (decision.needsIndex && !(await this.streams.keyframesOf(version))) {
      decision = decide(version, wishes, { hasIndex: false });
    }
    return { ...decision, version, startSec: request.startSec };
  }

  async #chooseAmongVersions(viewer, itemId, request) {
    const suited =
      !request.versionId &&
      versionFor(await this.media.versionsOf(itemId), request.device);
    const asAsked = () => this.choose(viewer, itemId, request);
    // The version that suits the device may be on a drive that is away.
    return suited
      ? this.choose(viewer, itemId, { ...request, versionId: suited.id }).catch(
          asAsked,
        )
      : asAsked();
  }

  /** Looking at an item must not tune in to it, or make a sync client download it. */
  async #canBePrepared(viewer, itemId, { versionId }) {
    const { isLive } = await this.access.requireItem(viewer, itemId);
    if (isLive) {
      return false;
    }
    const { files } = await this.media.find(itemId, versionId);
    return !files.some(file => file.isOnlineOnly);
  }

  async #begin(viewer, itemId, { version, plan, startSec }) {
    const sessionId = crypto.randomUUID();
    if (plan.method !== 'direct') {
      const stream = await this.delivery.openStream(version, plan);
      const { deviceId } = viewer;
      this.sessions.begin({ id: sessionId, deviceId, stream, startSec });
    }
    const play = { sessionId, itemId, version, plan, startSec };
    return { sessionId, folder: this.delivery.admit(viewer, play) };
  }
}
