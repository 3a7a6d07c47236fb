import { z } from 'zod';
import { guideWindow } from './channels';
import { pageQuery } from './fields';

/** Which IPTV channels: those of a group, the profile's favorites, or all, and in what order. */
export const lineupQuery = z.object({
  group: z.string().max(300).optional(),
  favorites: z.stringbool().optional(),
  sort: z.enum(['playlist', 'number', 'name']).default('playlist'),
});

export const lineupPageQuery = lineupQuery.extend(pageQuery.shape);

export const lineupGuideQuery = lineupPageQuery.extend(guideWindow.shape);
