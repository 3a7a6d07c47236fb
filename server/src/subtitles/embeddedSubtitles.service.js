import fs from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { VIDEO_FILE_KINDS } from '../../../contract/kinds';
import { DerivedFilesService } from '../derived/derivedFiles.service';
import { EnrichmentService } from '../enrich/enrichment.service';
import { FfmpegService } from '../ffmpeg/ffmpeg.service';
import { inputArgs } from '../ffmpeg/inputArgs';
import { LocationsService } from '../locations/locations.service';
import { MediaService } from '../media/media.service';
import { decodeText } from '../core/decodeText';
import { readCues, shiftCues } from './formats/readCues';
import { textStreamsOf } from './tracksOf';

const FILES_AT_ONCE = 3;
const TIMEOUT_MS = 60 * 60_000;
const COPIED_FORMATS = { subrip: 'srt', ass: 'ass', webvtt: 'webvtt' };

function outputArgs({ index, codec }) {
  const format = COPIED_FORMATS[codec];
  return [
    ...['-map', `0:${index}`],
    ...['-c:s', format ? 'copy' : 'srt'],
    ...['-f', format ?? 'srt'],
    `${index}.txt`,
  ];
}

/** Takes the text tracks out of a file, all in one reading of it, and keeps them. */
@Injectable()
@Dependencies(
  DerivedFilesService,
  MediaService,
  LocationsService,
  FfmpegService,
  EnrichmentService,
)
export class EmbeddedSubtitlesService {
  #inTurn = pLimit(FILES_AT_ONCE);

  constructor(derived, media, locations, ffmpeg, enrichment) {
    this.derived = derived;
    this.media = media;
    this.locations = locations;
    this.ffmpeg = ffmpeg;
    this.enrichment = enrichment;
  }

  onModuleInit() {
    this.enrichment.addStep({
      name: 'subtitles',
      order: 45,
      isHeavy: true,
      kinds: VIDEO_FILE_KINDS,
      run: async ({ itemId, versionId }, signal) =>
        this.extractAll(await this.media.open(itemId, versionId), signal),
    });
  }

  /** A stream's cues, timed from the start of its file. */
  async cues(version, file, streamIndex) {
    const folder = await this.#folderOf(version, file);
    const bytes = await fs.readFile(path.join(folder, `${streamIndex}.txt`));
    return shiftCues(readCues(decodeText(bytes)), -file.probe.startSec);
  }

  async extractAll(version, signal) {
    for (const file of version.files) {
      if (textStreamsOf(file).length > 0) {
        await this.#folderOf(version, file, signal);
      }
    }
  }

  #folderOf(version, file, signal) {
    const name = `subtitles-${version.files.indexOf(file)}`;
    const make = (folder, stop) =>
      this.#inTurn(() => this.#extract(file, folder, stop));
    return this.derived.get(version, name, { signal, make });
  }

  async #extract(file, folder, signal) {
    signal.throwIfAborted();
    const location = await this.locations.of(file.sourceId);
    const input = await location.ffmpegInput(file.path);
    await fs.mkdir(folder);
    // Copying needs little processor, and at low priority a transcode starves it.
    await this.ffmpeg.run(
      [
        '-copyts',
        ...inputArgs(input),
        ...textStreamsOf(file).flatMap(outputArgs),
      ],
      { cwd: folder, signal, timeoutMs: TIMEOUT_MS },
    );
  }
}
