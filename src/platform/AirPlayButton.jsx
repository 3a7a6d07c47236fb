import { Platform, requireNativeComponent } from 'react-native';

// Apple's route picker, from ios/Porchlight/PorchlightAirPlayManager.m.
const RoutePicker =
  Platform.OS === 'ios' ? requireNativeComponent('PorchlightAirPlay') : null;

function TintedRoutePicker({ color, style }) {
  return <RoutePicker tintColor={color} style={style} />;
}

export const AirPlayButton = RoutePicker && TintedRoutePicker;
