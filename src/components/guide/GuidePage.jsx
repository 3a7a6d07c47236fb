import { View } from 'react-native';
import { Ground } from '../nav/Ground';
import { useContentInsets } from '../nav/useContentInsets';
import { FloatingHeader } from '../tabs/FloatingHeader';
import { ViewStates } from '../ui/ViewStates';
import { Guide } from './Guide';
import { GuideSkeleton } from './GuideSkeleton';

/**
 * A tab that a guide fills, under a `header`. `view` and `span` come from
 * `useGuide`, and the other props are those of `Guide`.
 */
export function GuidePage({ header, view, span, empty, ...guideProps }) {
  const { top } = useContentInsets();
  return (
    <Ground>
      <FloatingHeader />
      <View style={{ paddingTop: top }}>{header}</View>
      <ViewStates
        view={view}
        skeleton={<GuideSkeleton />}
        isEmpty={({ total }) => total === 0}
        empty={empty}
      >
        {() => (
          <Guide
            key={span.fromMs}
            span={span}
            onEndReached={view.loadMore}
            {...guideProps}
          />
        )}
      </ViewStates>
    </Ground>
  );
}
