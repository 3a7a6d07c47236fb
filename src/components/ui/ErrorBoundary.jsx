import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { EmptyState } from './EmptyState';

function Apology({ onRestart }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors.ground }]}>
      <EmptyState
        title="Something went wrong"
        hint="Porchlight couldn't show that screen. Your progress and downloads are safe."
        action={{ label: 'Start again', onPress: onRestart }}
      />
    </View>
  );
}

/** Keeps a screen that fails to draw from closing the app. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <Apology onRestart={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
