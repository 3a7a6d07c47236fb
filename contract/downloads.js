import { z } from 'zod';
import { id } from './fields';
import { device, playbackRequest } from './playback';

export const DOWNLOAD_QUALITIES = ['original', '1080p', '720p', '480p'];

/** The most items that one call may ask about. */
export const MAX_DOWNLOAD_IDS = 200;

const itemIds = z.array(id).max(MAX_DOWNLOAD_IDS);

/** With no `device`, Original is the file itself, whatever its format. */
export const downloadRequest = playbackRequest
  .unwrap()
  .omit({ startSec: true })
  .extend({ device: device.optional() })
  .prefault({});

export const sizesRequest = z.object({ itemIds, device: device.optional() });

export const reviewRequest = z.object({ itemIds });

export const forbiddenRequest = z.object({ itemIds, profileId: id });
