import { shortHash } from '../core/shortHash';
import { withRole } from '../reading/clips/sequence';

/**
 * What plays in place of a clip's file. A file's own revision knows nothing of
 * its later frames, its sound or its proxy.
 */
export const inPlaceOf = (file, fields) => ({
  ...file,
  revision: shortHash(
    JSON.stringify([
      file.revision,
      fields?.path,
      file.companions.map(({ size, modifiedMs }) => [size, modifiedMs]),
    ]),
  ),
  companions: [],
  probe: null,
  ...fields,
});

/** The files of the proxy that the camera recorded with a version, if any. */
export const cameraProxiesOf = ({ files: [first] }) =>
  withRole(first.companions, 'proxy').map(({ path, size }) =>
    inPlaceOf(first, { path, size, proxyOf: first }),
  );
