import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { createStore } from '../../utils/createStore';

// The dock is outside the tab navigator and can't send its events, so requests
// go through this store.
const requests = createStore(null);

export function requestScrollToTop(tabName) {
  requests.set({ tabName });
}

/** Calls `scrollToTop` when this screen's tab is tapped a second time. */
export function useScrollToTopRequest(scrollToTop) {
  const { name } = useRoute();
  const onRequest = useEffectEvent(
    ({ tabName }) => tabName === name && scrollToTop(),
  );
  useEffect(() => requests.subscribe(request => onRequest(request)), []);
}
