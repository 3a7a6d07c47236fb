import {
  ServiceUnavailableException,
  UnprocessableEntityException,
} from '@nestjs/common';
import { CINEMA_DNG, PRORES_RAW } from '../reading/clips/formats';
import { cameraProxiesOf } from './proxyFiles';

const NEEDS_NEWER_FFMPEG =
  "The server's ffmpeg can't develop ProRes RAW. Install ffmpeg 8 or later there, then restart the server.";

const lacksDecoder = format =>
  format === PRORES_RAW
    ? NEEDS_NEWER_FFMPEG
    : `Only its maker's software can develop ${format}, and this clip has no proxy. Put a proxy of the same name beside it, or in a Proxy folder there.`;

export const whyUnplayable = ({ format, version }, playsFrom) =>
  playsFrom === 'cameraProxy' && cameraProxiesOf(version).length === 0
    ? lacksDecoder(format)
    : null;

export class UndevelopableException extends UnprocessableEntityException {
  constructor(format, cause) {
    const advice =
      format === CINEMA_DNG
        ? ', or need a decoder that the server lacks. LibRaw reads the most cameras'
        : '';
    super(`This clip can't be developed. Its frames are damaged${advice}.`, {
      cause,
    });
  }
}

export class NeedsLibRawException extends UnprocessableEntityException {
  constructor() {
    super('This kind of CinemaDNG needs LibRaw. Install it on the server.');
  }
}

export class JustArrivedException extends ServiceUnavailableException {
  constructor() {
    super(
      'This RAW clip has just been downloaded, and is being read. Try again shortly.',
    );
  }
}

export class StillDevelopingException extends ServiceUnavailableException {
  constructor(fraction) {
    const percent = Math.floor(fraction * 100);
    super(
      `This clip is being developed, and is ${percent}% done. Try again shortly.`,
    );
  }
}
