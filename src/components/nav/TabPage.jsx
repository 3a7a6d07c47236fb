import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { FloatingHeader } from './FloatingHeader';
import { Ground } from './Ground';
import { useScrollToTopRequest } from './scrollToTop';
import { useContentInsets } from './useContentInsets';
import { usePullToRefresh } from './usePullToRefresh';

/** A tab that scrolls from edge to edge, under the floating header and the dock. */
export function TabPage({ onRefresh, children }) {
  const { top, bottom } = useContentInsets();
  const refreshControl = usePullToRefresh(onRefresh, top);
  const scroller = useRef(null);
  useScrollToTopRequest(() => scroller.current.scrollTo({ y: 0 }));

  return (
    <Ground>
      <FloatingHeader />
      <ScrollView
        ref={scroller}
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingTop: top, paddingBottom: bottom }}
      >
        {children}
      </ScrollView>
    </Ground>
  );
}
