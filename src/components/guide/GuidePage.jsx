import { View } from 'react-native';
import { ChannelLogo } from '../channels/ChannelLogo';
import { FloatingHeader } from '../nav/FloatingHeader';
import { Ground } from '../nav/Ground';
import { useContentInsets } from '../nav/useContentInsets';
import { ViewStates } from '../ui/ViewStates';
import { Guide } from './Guide';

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
        isEmpty={({ total }) => total === 0}
        empty={empty}
      >
        {() => (
          <Guide
            key={span.fromMs}
            span={span}
            Logo={ChannelLogo}
            onEndReached={view.loadMore}
            {...guideProps}
          />
        )}
      </ViewStates>
    </Ground>
  );
}
