import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { TouchWatcher } from './components/ui/TouchWatcher';
import { ServicesContext } from './hooks/useServices';
import { useStore } from './hooks/useStore';
import { AppNavigationContainer } from './navigation/AppNavigationContainer';
import { OverlayHosts } from './overlays/OverlayHosts';
import { ThemeProvider } from './theme/ThemeProvider';

// A new key drops the last profile's navigation history, sheets and toasts.
const sessionKeyOf = ({ server, profile }) => `${server?.id}/${profile?.id}`;

export function AppProviders({ services, children }) {
  const theme = useStore(services.settings, settings => settings.theme);
  const sessionKey = useStore(services.session, sessionKeyOf);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider choice={theme}>
            <ErrorBoundary>
              <TouchWatcher onTouch={services.idleLock.noteTouch}>
                <AppNavigationContainer key={sessionKey}>
                  <OverlayHosts>{children}</OverlayHosts>
                </AppNavigationContainer>
              </TouchWatcher>
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
