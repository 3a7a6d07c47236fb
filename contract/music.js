import { z } from 'zod';
import { id } from './fields';
import { device } from './playback';

export const MAX_QUEUE_LENGTH = 10_000;

/** How many tracks a shuffle draws, and the most that an artist lists. */
export const MAX_SELECTION_LENGTH = 1000;

const label = z.string().trim().min(1).max(200);

export const addressesRequest = z.object({
  itemIds: z
    .array(id)
    .max(MAX_QUEUE_LENGTH, `A queue holds up to ${MAX_QUEUE_LENGTH} tracks.`),
  device: device.prefault({}),
});

export const shuffleQuery = z.object({
  artistId: id.optional(),
  genre: label.optional(),
  mood: label.optional(),
});
