import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { freeBytesAt, remove } from '../../core/files';
import { FfmpegService } from '../../ffmpeg/ffmpeg.service';
import { NowPlayingService } from '../../playback/nowPlaying.service';
import { SegmentMakerService } from '../../streaming/segmentMaker.service';
import { StreamsService } from '../../streaming/streams.service';
import { preparedBytesOf } from '../qualities';
import { packMp4 } from './packMp4';
import { PreparedRepository } from './prepared.repository';
import { DiskFullException } from './problems';

const SEGMENTS_PER_CHECKPOINT = 10;
const GIVE_WAY_MS = 1000;
const SPARE_BYTES = 500e6;
// The last step, packing, has no progress of its own.
const SHARE_OF_SEGMENTS = 0.95;

/** The segments and the finished file lie side by side for a moment. */
async function requireRoom(folder, version, { plan, bytesMade }) {
  const bytes = preparedBytesOf(version, plan);
  if ((await freeBytesAt(folder)) < 2 * bytes - bytesMade + SPARE_BYTES) {
    throw new DiskFullException();
  }
}

/**
 * Makes one MP4 from the very segments that playback would send. Those join
 * exactly across runs of the encoder, so the work can stop anywhere and go on.
 */
@Injectable()
@Dependencies(
  PreparedRepository,
  StreamsService,
  SegmentMakerService,
  NowPlayingService,
  FfmpegService,
)
export class FileMakerService {
  constructor(repository, streams, segmentMaker, nowPlaying, ffmpeg) {
    this.repository = repository;
    this.streams = streams;
    this.segmentMaker = segmentMaker;
    this.nowPlaying = nowPlaying;
    this.ffmpeg = ffmpeg;
  }

  /** Writes `output` for a row of prepared_downloads, working in the folder that holds it. */
  async make(row, { version, output, signal }) {
    const folder = path.dirname(output);
    const input = path.join(folder, 'segments');
    await fs.mkdir(folder, { recursive: true });
    await requireRoom(folder, version, row);
    const stream = await this.streams.open(version, row.plan);
    const file = await fs.open(
      input,
      fs.constants.O_RDWR + fs.constants.O_CREAT,
    );
    try {
      await this.#gather(row, { stream, file, signal });
    } finally {
      await file.close();
    }
    await packMp4(this.ffmpeg, { input, output, stream, signal });
    await remove(input);
  }

  async #gather(row, { stream, file, signal }) {
    const { count } = stream.timeline;
    const isIntact = (await file.stat()).size >= row.bytesMade;
    let bytesMade = isIntact ? row.bytesMade : 0;
    let segmentsMade = isIntact ? row.segmentsMade : 0;
    await file.truncate(bytesMade);

    for await (const bytes of this.#segments(stream, segmentsMade, signal)) {
      const { bytesWritten } = await file.write(bytes, { position: bytesMade });
      if (bytesWritten < bytes.length) {
        throw new DiskFullException();
      }
      bytesMade += bytes.length;
      segmentsMade += 1;
      if (segmentsMade % SEGMENTS_PER_CHECKPOINT === 0) {
        const fractionMade = (SHARE_OF_SEGMENTS * segmentsMade) / count;
        await file.datasync();
        await this.repository.saveProgress(row.id, {
          segmentsMade,
          bytesMade,
          fractionMade,
        });
        await this.#giveWay(signal);
      }
    }
  }

  async *#segments(stream, fromIndex, signal) {
    const partsLeft = stream.timeline.parts.filter(
      part => part.lastIndex >= fromIndex,
    );
    for (const part of partsLeft) {
      const firstIndex = Math.max(fromIndex, part.firstIndex);
      const segments = this.segmentMaker.segments(stream, firstIndex, signal, {
        isBackground: true,
      });
      for await (const { index, header, data } of segments) {
        yield header && index === 0 ? Buffer.concat([header, data]) : data;
      }
    }
  }

  /**
   * Low priority spares the processor, but not the disk or a hardware encoder.
   * So while any viewer's stream is behind, this stops reading, and ffmpeg pauses.
   */
  async #giveWay(signal) {
    while ((await this.nowPlaying.list()).some(play => !play.isKeepingUp)) {
      await sleep(GIVE_WAY_MS, undefined, { signal });
    }
  }
}
