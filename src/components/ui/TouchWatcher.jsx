import { StyleSheet, View } from 'react-native';

/** Calls `onTouch` for every touch inside it, and lets the touch through. */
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
