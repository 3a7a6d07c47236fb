import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** React Navigation's container and the status bar, in the theme's colours. */
export function AppNavigationContainer({ children, ...containerProps }) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.brand,
        background: colors.ground,
        card: colors.raised,
        text: colors.textMain,
        border: colors.divider,
        notification: colors.negative,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={theme} {...containerProps}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
}
