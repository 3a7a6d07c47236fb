import { shortHash } from '../core/shortHash';
import { withRole } from '../reading/clips/sequence';

/**
 * The file that plays in place of a clip's. Its revision also covers the clip's
 * other frames, its sound and its proxy, which the clip's own does not.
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
