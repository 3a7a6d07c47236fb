import { AccessibilityInfo } from 'react-native';

let lastPressed = null;

/** Notes a pressed control, so that a sheet it opens can hand focus back. */
export function notePress(event) {
  lastPressed = event?.currentTarget ?? null;
}

function focus(view) {
  if (view?.isConnected) {
    AccessibilityInfo.sendAccessibilityEvent?.(view, 'focus');
  }
}

/** Moves the screen reader to a view, and returns a function that moves it back. */
export function borrowFocus(view) {
  const opener = lastPressed;
  focus(view);
  return () => focus(opener);
}
