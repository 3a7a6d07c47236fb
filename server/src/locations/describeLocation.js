import path from 'node:path';
import omit from 'lodash/omit';
import { isHostedKind, placeOf } from './hostedKinds';

/** `{ kind, path }`, and `webdav` or `s3` with that kind's settings but no login. */
export function describeLocation(location) {
  const { kind } = location;
  if (!isHostedKind(kind)) {
    return { kind, path: location.path };
  }
  const { origin, steps } = placeOf(location);
  return {
    kind,
    path: [origin, ...steps].join('/'),
    [kind]: omit(location, 'kind', 'sealedLogin'),
  };
}

/** A caller that is away is not told where a source is. */
export const asToldTo = (caller, source) =>
  caller.isAtHome ? source : { ...omit(source, source.kind), path: '' };

/** The name of a source whose owner gave none. */
export function nameOfLocation(location) {
  if (!isHostedKind(location.kind)) {
    return path.basename(location.path) || location.path;
  }
  const { origin, steps } = placeOf(location);
  return steps.at(-1) ?? new URL(origin).hostname;
}
