import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { themes } from './themes';

const CurrentTheme = createContext(themes.linen);

/** `choice` is a theme's name, or 'system' to follow the phone. */
export function ThemeProvider({ choice = 'system', children }) {
  const phoneTheme =
    useColorScheme() === 'dark' ? themes.lamplight : themes.linen;
  return (
    <CurrentTheme value={themes[choice] ?? phoneTheme}>{children}</CurrentTheme>
  );
}

/** Gives Lamplight's colours to whatever is drawn over video or artwork. */
export function OverMedia({ children }) {
  return <CurrentTheme value={themes.lamplight}>{children}</CurrentTheme>;
}

/** The theme in force: `{ name, label, colors, frost, isDark }`. */
export function useTheme() {
  return useContext(CurrentTheme);
}
