import { isCatalogue } from '../../../contract/wording/importProducts';
import { fetchPlaces } from '../../api/imports';
import { useIsAway } from '../../hooks/useIsAway';
import { useServerView } from '../../hooks/useServerView';

/**
 * A view of the data folders in the usual places. It adds the `servers` and the
 * `catalogues` that are not yet among `imports`.
 */
export function useUsualPlaces(imports = []) {
  const isAway = useIsAway();
  const view = useServerView(
    'usualPlaces',
    (client, signal) => fetchPlaces(client, { signal }),
    { keep: false, enabled: !isAway },
  );
  const isNew = place => !imports.some(({ path }) => path === place.path);
  const places = isAway || !view.data ? [] : view.data.filter(isNew);
  return {
    ...view,
    servers: places.filter(({ product }) => !isCatalogue(product)),
    catalogues: places.filter(({ product }) => isCatalogue(product)),
  };
}
