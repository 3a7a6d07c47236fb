import { Dependencies, Injectable } from '@nestjs/common';
import { Log } from '../core/log';
import { FfmpegService, FfmpegError } from '../ffmpeg/ffmpeg.service';
import { LocationsService } from '../locations/locations.service';
import { DamagedFileException } from '../media/unplayable';
import { findTrack } from '../subtitles/tracksOf';
import { cutFragmentedMp4 } from './cut/cutFragmentedMp4';
import { cutTransportStream } from './cut/cutTransportStream';
import { EncoderChoiceService } from './encode/encoderChoice.service';
import { readFromSec, runArgs } from './encode/runArgs';
import { SOFTWARE_ENCODER } from './encode/videoEncoders';
import { keyframeBefore, hasNoSeekIndex } from './keyframes/keyframeBefore';
import { KeyframesService } from './keyframes/keyframes.service';
import { TIMESTAMP_OFFSET_SEC } from './timeline';

const CUTTERS = { ts: cutTransportStream, fmp4: cutFragmentedMp4 };

// Rounding can put a segment's first frame this much before its start.
const TOLERANCE_SEC = { video: 0.1, audio: 0.0001 };

function cutOptions(timeline, firstIndex) {
  const { video, audio } = timeline.partOf(firstIndex).file.probe;
  return {
    kinds: [video && 'video', audio[0] && 'audio'].filter(Boolean),
    startSec: TIMESTAMP_OFFSET_SEC + timeline.startOf(firstIndex),
    segmentAt: (kind, timestamp) =>
      timeline.indexAt(timestamp - TIMESTAMP_OFFSET_SEC + TOLERANCE_SEC[kind]),
  };
}

/**
 * Runs ffmpeg and cuts what it writes into segments. ffmpeg writes to a pipe,
 * so it pauses by itself while nobody asks for the next segment.
 */
@Injectable()
@Dependencies(
  FfmpegService,
  LocationsService,
  EncoderChoiceService,
  KeyframesService,
  Log,
)
export class SegmentMakerService {
  constructor(ffmpeg, locations, encoderChoice, keyframes, log) {
    this.ffmpeg = ffmpeg;
    this.locations = locations;
    this.encoderChoice = encoderChoice;
    this.keyframes = keyframes;
    this.log = log;
  }

  /**
   * Yields a stream's segments from `firstIndex` to the end of that file, or
   * throws an HTTP error that says why it could not get that far.
   */
  async *segments(stream, firstIndex, signal, { isBackground } = {}) {
    const { file, lastIndex } = stream.timeline.partOf(firstIndex);
    const location = await this.locations.of(file.sourceId);
    // Any run can crash, and hardware can refuse a job, so software has a second try.
    const encoders = [this.encoderChoice.current, SOFTWARE_ENCODER];
    let next = firstIndex;
    for (const encoder of encoders) {
      const attempt = {
        stream,
        location,
        encoder,
        firstIndex: next,
        signal,
        isBackground,
      };
      for await (const segment of this.#attempt(attempt)) {
        if (segment.index !== next) {
          break;
        }
        next += 1;
        yield segment;
      }
      if (next > lastIndex) {
        return;
      }
    }
    // A file that is gone is reported as that, and not as damaged.
    await location.stat(file.path);
    if (stream.plan.method === 'copy') {
      this.keyframes.distrust(file);
    }
    throw new DamagedFileException();
  }

  async *#attempt(attempt) {
    const { stream, firstIndex } = attempt;
    const { file, lastIndex } = stream.timeline.partOf(firstIndex);
    // ffmpeg starts early, and a crash leaves its last segment incomplete.
    const isWanted = ({ index, isClosed }) =>
      index === lastIndex ||
      (isClosed && index >= firstIndex && index < lastIndex);
    try {
      const output = this.#output(await this.#argsOf(attempt), attempt);
      const options = cutOptions(stream.timeline, firstIndex);
      const cut = CUTTERS[stream.plan.segmentFormat];
      for await (const segment of cut(output, options)) {
        if (isWanted(segment)) {
          yield segment;
        }
      }
    } catch (err) {
      if (!(err instanceof FfmpegError)) {
        throw err;
      }
      this.log.warn({ path: file.path, stderr: err.stderr }, err.message);
    }
  }

  async #argsOf({ stream, location, encoder, firstIndex, signal }) {
    const { plan, timeline, version } = stream;
    const { no, file } = timeline.partOf(firstIndex);
    const { probe } = file;
    const fromSec = timeline.startOf(firstIndex) - file.offsetSec;
    const input = await location.ffmpegInput(file.path);
    const timeSec = readFromSec({ plan, file, fromSec });
    const seekSec = hasNoSeekIndex(probe)
      ? await keyframeBefore(this.ffmpeg, { input, probe, timeSec, signal })
      : timeSec;
    const burned = findTrack(version, plan.burnSubtitleId)?.parts[no];
    const subtitle = burned && {
      streamIndex: burned.streamIndex,
      input: burned.path && (await location.ffmpegInput(burned.path)),
    };
    const soundInput =
      file.soundPath && (await location.ffmpegInput(file.soundPath));
    return runArgs({
      plan,
      file,
      fromSec,
      input,
      soundInput,
      seekSec,
      encoder,
      hasZscale: this.ffmpeg.hasZscale,
      subtitle,
    });
  }

  async *#output(args, { signal, isBackground }) {
    const { child, finished } = this.ffmpeg.start(args, {
      signal,
      isBackground,
    });
    // It may fail while nothing is reading, or after the reader has left.
    finished.catch(() => {});
    try {
      yield* child.stdout;
      await finished;
    } finally {
      child.kill('SIGKILL');
    }
  }
}
