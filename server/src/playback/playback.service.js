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
import { decide } from './decide';
import { DeliveryService } from './delivery.service';
import { describeChoice } from './describeChoice';
import { versionFor } from './versionFor';
import { ViewingAidsService } from './viewingAids.service';

/** What /stream promises: segments of H.264 and AAC, and never a whole file. */
const PLAIN_HLS_PLAYER = device.parse({ containers: [], audio: ['aac'] });

const UNPROBED = { method: 'direct', quality: 'original', isUnprobed: true };

const newPlay = (itemId, { version, plan, startSec }) => ({
  sessionId: crypto.randomUUID(),
  itemId,
  version,
  plan,
  startSec,
});

/** Decides how an item will be played, and sets that going. */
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
    const [file] = version.files;
    const { container, codec } = file.headerFormat ?? {};
    const isPlayable = containers.includes(container) && audio.includes(codec);
    if (!isPlayable || !isOneFile(version)) {
      return null;
    }
    await this.delivery.requireReachable(version);
    const play = newPlay(itemId, { version, plan: UNPROBED });
    await this.#begin(viewer, play);
    const folder = this.delivery.folderOf(viewer, play);
    return `${folder}/original.${extensionOf(file.path)}`;
  }

  /** The address of HLS for a client that has not said what it can play. */
  async startPlainHls(viewer, itemId, query) {
    const request = { ...query, device: PLAIN_HLS_PLAYER };
    const play = newPlay(itemId, await this.choose(viewer, itemId, request));
    await this.#begin(viewer, play);
    return `${this.delivery.folderOf(viewer, play)}/${MEDIA_PLAYLIST}`;
  }

  /**
   * Makes the first seconds, and gives what `start` would, for a play that
   * begins when its address is first used. Null where it can't be prepared.
   */
  async prepare(viewer, itemId, request) {
    if (!(await this.#canBePrepared(viewer, itemId, request))) {
      return null;
    }
    const choice = await this.#chooseAmongVersions(viewer, itemId, request);
    const play = newPlay(itemId, choice);
    const isReady =
      play.plan.method === 'direct' ||
      this.sessions.prepare(await this.#sessionDetailsOf(viewer, play));
    return isReady ? this.#describe(viewer, play, choice) : null;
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
    const files = (await this.media.versionsOf(itemId))
      .filter(({ id }) => !versionId || id === versionId)
      .flatMap(version => version.files ?? []);
    return !(await this.media.wouldDownload(files));
  }

  async #sessionDetailsOf(
    { deviceId },
    { sessionId, version, plan, startSec },
  ) {
    const stream = await this.delivery.openStream(version, plan);
    return { id: sessionId, deviceId, stream, startSec };
  }

  async #begin(viewer, play) {
    if (play.plan.method !== 'direct') {
      this.sessions.begin(await this.#sessionDetailsOf(viewer, play));
    }
    this.delivery.notePlaying(viewer, play);
  }

  #describe(viewer, play, choice) {
    return {
      sessionId: play.sessionId,
      ...describeChoice(choice, this.delivery.folderOf(viewer, play)),
      ...this.aids.describe(viewer, play.itemId, play.version),
    };
  }
}
