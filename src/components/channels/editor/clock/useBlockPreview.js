import { usePreview } from '../preview/usePreview';
import { withBlockAt, withTimeZone } from './blockEdits';

/**
 * What a `block` would play in the place `at` of a channel: `{ pool, error }`, where `pool`
 * is `{ itemCount, durationSec, slots }` once the server has answered. A block that
 * can't go there yet, for want of days or because it overlaps, is only counted.
 */
export function useBlockPreview(channel, { block, at, fits }) {
  const fields = fits
    ? { blocks: withBlockAt(channel.blocks, at, block) }
    : { blocks: [{ ...block, days: [1] }], playsOnlyBlocks: true };
  const { current, error } = usePreview(
    { id: channel.channelId, name: channel.name },
    { ...channel, ...withTimeZone(channel, fields) },
    channel.seed,
  );
  const pool = current?.blocks[fits ? at : 0];
  return { pool: pool && { ...pool, slots: fits ? pool.slots : [] }, error };
}
