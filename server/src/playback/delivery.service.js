import {
  ConflictException,
  Dependencies,
  HttpException,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import { TicketsService } from '../access/tickets.service';
import { EnrichmentService } from '../enrich/enrichment.service';
import { LocationsService } from '../locations/locations.service';
import { MediaService } from '../media/media.service';
import { revisionOf } from '../media/versions';
import {
  masterPlaylist,
  mediaPlaylist,
  subtitlePlaylist,
} from '../streaming/playlists';
import { StreamSessionsService } from '../streaming/streamSessions.service';
import { StreamsService } from '../streaming/streams.service';
import { whatIsSent } from './ladder';
import { mediaTypeOf } from '../http/mediaTypes';
import { extensionOf } from '../reading/paths';
import { NowPlayingService } from './nowPlaying.service';
import { ViewingAidsService } from './viewingAids.service';

export const MEDIA_TICKET = 'media';

const WHOLE_FILE = { method: 'direct', quality: 'original' };

function requirePart(value) {
  if (!value) {
    throw new NotFoundException('This stream has no such part.');
  }
  return value;
}

/**
 * Serves what a signed address stands for. Its ticket holds every choice, so
 * it still plays after a pause of hours or a restart of the server.
 */
@Injectable()
@Dependencies(
  TicketsService,
  MediaService,
  LocationsService,
  StreamsService,
  StreamSessionsService,
  NowPlayingService,
  ViewingAidsService,
  EnrichmentService,
)
export class DeliveryService {
  constructor(
    tickets,
    media,
    locations,
    streams,
    sessions,
    nowPlaying,
    aids,
    enrichment,
  ) {
    this.tickets = tickets;
    this.media = media;
    this.locations = locations;
    this.streams = streams;
    this.sessions = sessions;
    this.nowPlaying = nowPlaying;
    this.aids = aids;
    this.enrichment = enrichment;
  }

  /** Signs a play. The methods below get it back as their `ticket`. */
  ticketFor(viewer, { itemId, version, ...play }) {
    const revision = revisionOf(version);
    const details = { ...play, versionId: version.id, revision };
    return this.tickets.issue(MEDIA_TICKET, viewer, itemId, { details });
  }

  /** Call when a play begins or is used. A prepared one begins with its first use. */
  notePlaying(viewer, play) {
    if (!this.nowPlaying.isPlaying(viewer, play.sessionId)) {
      this.#noteOpened(play.version.files);
      if (!play.plan.isUnprobed) {
        this.aids.prepare(play.version);
      }
    }
    this.nowPlaying.note(viewer, play);
  }

  /** Wakes the drive, and fails where a file is missing or its source is away. */
  async requireReachable({ files }) {
    for (const { sourceId, path } of files) {
      const location = await this.locations.of(sourceId);
      await location.stat(path);
    }
  }

  /** What `sendFile` needs in order to send a file of the library as it is. */
  wholeFile(viewer, itemId, file) {
    this.nowPlaying.note(viewer, { itemId, plan: WHOLE_FILE });
    this.#noteOpened([file]);
    return this.#fileToSend(file);
  }

  async original(viewer, ticket) {
    requirePart(ticket.plan.method === 'direct');
    const version = await this.#versionOf(ticket);
    this.notePlaying(viewer, { ...ticket, version });
    return this.#fileToSend(version.files[0]);
  }

  async masterPlaylist(viewer, ticket) {
    const { stream } = await this.#sessionOf(viewer, ticket);
    const { version, plan } = stream;
    const tracks = this.aids.textSubtitles(viewer, ticket.itemId, version);
    return masterPlaylist(stream, whatIsSent(version, plan), tracks);
  }

  async mediaPlaylist(viewer, ticket) {
    const { stream } = await this.#sessionOf(viewer, ticket);
    return mediaPlaylist(stream, ticket.startSec);
  }

  async subtitlePlaylist(viewer, ticket, trackNo) {
    const { version } = (await this.#sessionOf(viewer, ticket)).stream;
    const tracks = this.aids.textSubtitles(viewer, ticket.itemId, version);
    const { url } = requirePart(tracks[trackNo]);
    return subtitlePlaylist(`../../../${url}`, version.durationSec);
  }

  segment(viewer, ticket, index, signal) {
    return this.#fromSession(viewer, ticket, session => {
      requirePart(index < session.stream.timeline.count);
      return session.segment(index, signal);
    });
  }

  header(viewer, ticket, partNo, signal) {
    requirePart(ticket.plan.segmentFormat === 'fmp4');
    return this.#fromSession(viewer, ticket, session =>
      session.header(
        requirePart(session.stream.timeline.parts[partNo]),
        signal,
      ),
    );
  }

  async #fileToSend(file) {
    const format = file.probe ?? file.headerFormat;
    return {
      location: await this.locations.of(file.sourceId),
      path: file.path,
      type: format ? mediaTypeOf(format) : extensionOf(file.path),
    };
  }

  /** Background work leaves these files alone until somebody has played them. */
  #noteOpened(files) {
    this.enrichment.noteOpened(
      files
        .filter(file => file.isHosted || file.isOnlineOnly)
        .map(file => file.proxyOf ?? file),
    );
  }

  /** A phone's video player hides an error's message, so the app asks the session for it. */
  async #fromSession(viewer, ticket, take) {
    const session = await this.#sessionOf(viewer, ticket);
    try {
      return await take(session);
    } catch (error) {
      if (error instanceof HttpException) {
        session.problem = error.message;
      }
      throw error;
    }
  }

  async #sessionOf(viewer, ticket) {
    const { sessionId: id, plan, startSec } = ticket;
    requirePart(plan.method !== 'direct');
    const stream =
      this.sessions.find(id)?.stream ??
      (await this.streams.open(await this.#versionOf(ticket), plan));
    this.notePlaying(viewer, { ...ticket, version: stream.version });
    const { deviceId } = viewer;
    return this.sessions.resume({ id, deviceId, stream, startSec });
  }

  async #versionOf({ itemId, versionId, revision, plan }) {
    const version = plan.isUnprobed
      ? await this.media.find(itemId, versionId)
      : await this.media.open(itemId, versionId);
    if (revisionOf(version) !== revision) {
      throw new ConflictException('The file has changed. Play it again.');
    }
    return version;
  }
}
