import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { Ground } from '../nav/Ground';
import { useScrollToTopRequest } from '../nav/scrollToTop';
import { useContentInsets } from '../nav/useContentInsets';
import { usePullToRefresh } from '../nav/usePullToRefresh';
import { FloatingHeader } from './FloatingHeader';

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
