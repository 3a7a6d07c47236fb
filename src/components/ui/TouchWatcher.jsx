import { StyleSheet, View } from 'react-native';

/** Hears of every touch inside it, and takes none. */
export function TouchWatcher({ onTouch, children }) {
  function decline() {
    onTouch();
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={decline}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
