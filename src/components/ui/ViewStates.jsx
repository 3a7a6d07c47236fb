import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Dots } from './Dots';
import { Loading } from './Loading';
import { ViewError } from './ViewError';

/**
 * Shows the right state of a `useServerView` result: `skeleton` until there is
 * data, `empty` when `isEmpty(data)`, otherwise `children(data)`, and a retry
 * row above them after a failure. Set `padded` inside a padded page or sheet.
 */
export function ViewStates({
  view,
  skeleton,
  isEmpty,
  empty,
  padded = false,
  children,
}) {
  const { data, error } = view;
  return (
    <>
      <ViewError view={view} style={padded && styles.flush} />
      {!data && !error && (
        <Loading>{skeleton ?? <Dots decorative style={styles.dots} />}</Loading>
      )}
      {data && (isEmpty?.(data) ? empty : children?.(data))}
    </>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: 0 },
  dots: { paddingVertical: space.huge },
});
