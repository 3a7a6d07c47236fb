import { nameOf } from '../core/paths';

const verbFor = ({ kind }) => (kind === 'album' ? 'played' : 'watched');

/** Why a work that shares this trait with `seed` is offered. */
export function reasonFrom(seed, { trait, value }) {
  const verb = seed.wasPlayed ? verbFor(seed) : 'like';
  switch (trait) {
    case 'artist':
      return `More by ${value}`;
    case 'folder':
      return `More from your ${nameOf(value)} folder`;
    case 'decade':
      return `From the ${value}s, like ${seed.title}`;
    default:
      return `Because you ${verb} ${seed.title}`;
  }
}

/** Why a work that is like none of the seeds is offered. */
export function reasonToTry(work) {
  const [decade] = work.traits.decade;
  const dated = decade ? `A ${decade}s ${work.kind}` : 'Something';
  return `${work.genres[0] ?? dated} you haven't ${verbFor(work)} yet`;
}
