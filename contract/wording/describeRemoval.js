// The server's console loads this file as it is, so it imports no package.
import { formatCount, joinFacts } from './formatText';
import { describePlace } from './describeSource';

export const REMOVED_HINT =
  'Progress, favorites and corrections are kept, and return when you add it again.';

/** What a removed source and a removed subscription have in common, with its `route`. */
export const REMOVED = {
  sources: source => ({
    ...source,
    route: `removed-sources/${source.id}`,
    place: describePlace(source),
  }),
  subscriptions: subscription => ({
    ...subscription,
    route: `removed-subscriptions/${subscription.id}`,
    name: subscription.title,
    place: subscription.sourceUrl?.replace(/^https?:\/\//, ''),
  }),
};

/** "Removed 8 Jan 2027 · 212 items". */
export function describeRemoved({ removedAt, kept }) {
  const day = new Date(removedAt).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return joinFacts(
    `Removed ${day}`,
    kept.items > 0 && formatCount(kept.items, 'item'),
  );
}

/** What to ask before removing. `noun` is "folder", "podcast" or the like. */
export const removalQuestion = (name, noun) => ({
  title: `Remove ${name}?`,
  message:
    "It leaves the library, and nothing is deleted. Everyone's progress, favorites and playlists return when you add it again, even from another place.",
  confirmLabel: `Remove ${noun}`,
});

function listLosses(kept) {
  const losses = [
    kept.played > 0 &&
      `everyone's progress and history for ${formatCount(kept.played, 'item')}`,
    kept.favorites > 0 && formatCount(kept.favorites, 'favorite'),
    kept.playlistEntries > 0 &&
      formatCount(kept.playlistEntries, 'playlist entry', 'playlist entries'),
    kept.corrections > 0 && formatCount(kept.corrections, 'correction'),
    kept.pictures > 0 && formatCount(kept.pictures, 'chosen picture'),
  ].filter(Boolean);
  const last = losses.pop();
  return losses.length > 0 ? `${losses.join(', ')} and ${last}` : last;
}

export function erasureQuestion({ name, kept }) {
  const losses = listLosses(kept);
  const outcome = losses
    ? `This erases ${losses}.`
    : 'Nobody has played, saved or corrected anything in it.';
  return {
    title: `Erase ${name} for good?`,
    message: `${outcome} If you add it again, it starts afresh. No media file is deleted.`,
    confirmLabel: 'Erase for good',
    destructive: true,
  };
}
