import { z } from 'zod';
import { id } from './fields';

export const QUALITIES = ['auto', 'original', '1080p', '720p', '480p'];

/** The most that one throughput sample may hold. */
export const MAX_SAMPLE_BYTES = 4 * 1024 * 1024;

const name = z.string().max(40).toLowerCase();
const names = z.array(name).max(100);
const trackId = z.coerce.string().max(2000);
const positionSec = z.coerce.number().min(0);

const videoDecoder = z.object({
  codec: name,
  maxBitDepth: z.number().int().positive().default(8),
  maxHeight: z.number().int().positive().nullish(),
});

/** What a device can play. The defaults are what every player supports. */
export const device = z.object({
  containers: names.default(['mp4', 'mp3']),
  video: z
    .array(videoDecoder)
    .max(100)
    .prefault([{ codec: 'h264' }]),
  audio: names.default(['aac', 'mp3']),
  hdr: names.default([]),
});

export const playbackRequest = z
  .object({
    device: device.prefault({}),
    quality: z.enum(QUALITIES).default('auto'),
    versionId: id.nullish(),
    audioTrackId: trackId.nullish(),
    burnSubtitleId: trackId.nullish(),
    prefersFmp4: z.boolean().default(false),
    startSec: positionSec.default(0),
  })
  .prefault({});

export const NEIGHBOURS = ['up', 'down'];

/** A phone can have one stream prepared for each neighbour of its channel, and one more. */
export const prepareQuery = z.object({
  neighbour: z.enum(NEIGHBOURS).optional(),
});

export const streamQuery = z.object({
  quality: z.enum(QUALITIES).default('auto'),
  versionId: id.optional(),
  startSec: positionSec.default(0),
});

export const sampleQuery = z.object({
  bytes: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_SAMPLE_BYTES)
    .default(512 * 1024),
});
