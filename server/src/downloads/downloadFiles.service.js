import { Dependencies, HttpException, Injectable } from '@nestjs/common';
import pick from 'lodash/pick';
import pLimit from 'p-limit';
import { DOWNLOAD_QUALITIES } from '../../../contract/downloads';
import { device as deviceSchema } from '../../../contract/playback';
import { markersOf } from '../intros/markersOf';
import { LocationsService } from '../locations/locations.service';
import { MediaService } from '../media/media.service';
import { chaptersOf, isOneFile } from '../media/versions';
import { likelySupportFor } from '../music/likelyFormat';
import { decide } from '../playback/decide';
import { describeChoice } from '../playback/describeChoice';
import { PlaybackService } from '../playback/playback.service';
import { rungOf } from '../streaming/rungs';
import { SubtitlesService } from '../subtitles/subtitles.service';
import { PreparedFilesService } from './preparing/preparedFiles.service';
import {
  convertedMusicSize,
  ownSize,
  preparedBytesOf,
  shrinksMusic,
  videoQualityFor,
  videoSize,
} from './qualities';

const ITEMS_PROBED_AT_ONCE = 4;
const ANY_PLAYER = deviceSchema.parse({});
const WHOLE_FILE = { method: 'direct', quality: 'original', audioNo: 0 };
const UNKNOWN_SIZE = { bytes: 0, isExact: false };
const PLAYING_FIELDS = [
  'method',
  'quality',
  'versionId',
  'durationSec',
  'width',
  'height',
  'audioTracks',
  'audioTrackId',
];

const hasVideo = version => version.files[0].probe.video !== null;

/** iOS goes by a file's extension, so it is the true one, whatever the file is called. */
function extensionOf({ version, plan }) {
  const container =
    plan.method === 'direct' ? version.files[0].probe.container : 'mp4';
  return container === 'mp4' && !hasVideo(version) ? 'm4a' : container;
}

const forEachQuality = sizeAt =>
  Object.fromEntries(
    DOWNLOAD_QUALITIES.map(quality => [quality, sizeAt(quality)]),
  );

const isTrack = item => item.kind === 'track';

/** A playlist has too many tracks to probe while someone waits. */
function trackSizes(version, device) {
  if (!version?.files) {
    return forEachQuality(() => UNKNOWN_SIZE);
  }
  const isPlayable = likelySupportFor(version.files[0], device);
  return forEachQuality(quality =>
    isPlayable && !shrinksMusic(version, quality)
      ? ownSize(version, true)
      : convertedMusicSize(version, quality),
  );
}

/** One damaged or withdrawn episode must not keep the rest from being chosen. */
function unknownIfRefused(error) {
  if (error instanceof HttpException) {
    return forEachQuality(() => UNKNOWN_SIZE);
  }
  throw error;
}

/** Which file an item is downloaded as: its own, or a prepared one where that won't do. */
@Injectable()
@Dependencies(
  PlaybackService,
  MediaService,
  LocationsService,
  SubtitlesService,
  PreparedFilesService,
)
export class DownloadFilesService {
  constructor(playback, media, locations, subtitles, prepared) {
    this.playback = playback;
    this.media = media;
    this.locations = locations;
    this.subtitles = subtitles;
    this.prepared = prepared;
  }

  /** `[{ itemId, sizes }]`, with `{ bytes, isExact }` by quality. It prepares nothing. */
  async sizes(items, device = ANY_PLAYER) {
    const trackIds = items.filter(isTrack).map(track => track.id);
    const trackVersions = await this.media.bestVersionsOf(trackIds);
    return pLimit(ITEMS_PROBED_AT_ONCE).map(items, async item => ({
      itemId: item.id,
      sizes: isTrack(item)
        ? trackSizes(trackVersions[item.id], device)
        : await this.#probedSizes(item, device).catch(unknownIfRefused),
    }));
  }

  /**
   * What a player needs, as in POST /playback, and a `file` of `{ extension,
   * ...whatever locate needs }`. While `file` is null, `preparedFraction` grows.
   */
  async offer(viewer, item, request) {
    const choice = await this.#choose(viewer, item.id, request);
    const { version, plan } = choice;
    const extension = extensionOf(choice);
    const about = {
      ...pick(describeChoice(choice), PLAYING_FIELDS),
      subtitleTracks: this.subtitles.list(viewer, item.id, version),
      chapters: chaptersOf(version),
      ...markersOf(version),
    };
    if (plan.method === 'direct') {
      return { ...about, file: { extension, versionId: version.id } };
    }
    const quality =
      !hasVideo(version) && rungOf(request.quality)
        ? request.quality
        : plan.quality;
    const wanted = { itemId: item.id, version, plan: { ...plan, quality } };
    const prepared = await this.prepared.ask(viewer, wanted);
    return {
      ...about,
      quality,
      preparedId: prepared.id,
      preparedFraction: prepared.fractionMade,
      estimatedBytes: preparedBytesOf(version, wanted.plan),
      file: prepared.isReady ? { extension, preparedId: prepared.id } : null,
    };
  }

  /** The `{ location, path }` of a `file` that `offer` gave. */
  async locate(itemId, { versionId, preparedId }) {
    if (preparedId) {
      return this.prepared.locate(preparedId);
    }
    const [{ sourceId, path }] = (await this.media.find(itemId, versionId))
      .files;
    return { location: await this.locations.of(sourceId), path };
  }

  async #probedSizes(item, device) {
    const version = await this.media.open(item.id);
    return forEachQuality(asked => {
      if (!hasVideo(version)) {
        return ownSize(version, false);
      }
      const quality = videoQualityFor(version, asked);
      return videoSize(version, decide(version, { device, quality }).plan);
    });
  }

  /** Decides as playback does. Leaving out a device's codecs forces a conversion. */
  async #choose(viewer, itemId, request) {
    const choose = (quality, limits) =>
      this.playback.choose(viewer, itemId, {
        ...request,
        quality,
        device: { ...(request.device ?? ANY_PLAYER), ...limits },
      });
    const version = await this.media.open(itemId, request.versionId);
    if (
      !request.device &&
      request.quality === 'original' &&
      isOneFile(version)
    ) {
      return { version, plan: WHOLE_FILE };
    }
    if (!hasVideo(version)) {
      return choose(
        'original',
        shrinksMusic(version, request.quality) && { audio: [] },
      );
    }
    const quality = videoQualityFor(version, request.quality);
    const choice = await choose(quality);
    // Each part's copied HEVC has a header of its own, and one file can hold only one.
    const hasManyHeaders =
      choice.plan.segmentFormat === 'fmp4' && version.files.length > 1;
    return hasManyHeaders ? choose(quality, { video: [] }) : choice;
  }
}
