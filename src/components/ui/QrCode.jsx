import QRCode from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius } from '../../theme/tokens';

// Scanners need dark on light in every theme, and a margin of four modules.
const INK = '#000000';
const PAPER = '#ffffff';
const MARGIN = 4;

function draw(text) {
  const { data, size } = QRCode.create(text).modules;
  const squareAt = index =>
    `M${MARGIN + (index % size)} ${MARGIN + Math.floor(index / size)}h1v1h-1z`;
  const squares = Array.from(data, (isDark, at) =>
    isDark ? squareAt(at) : '',
  );
  return { path: squares.join(''), side: size + 2 * MARGIN };
}

export function QrCode({ text, label, size }) {
  const { path, side } = useMemo(() => draw(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Path d={path} fill={INK} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: PAPER, borderRadius: radius.panel },
});
