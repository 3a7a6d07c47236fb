@font-face {
  font-family: HankenGrotesk-Regular;
  src: url('../../assets/fonts/HankenGrotesk-Regular.ttf');
}

@font-face {
  font-family: HankenGrotesk-Medium;
  src: url('../../assets/fonts/HankenGrotesk-Medium.ttf');
}

@font-face {
  font-family: HankenGrotesk-SemiBold;
  src: url('../../assets/fonts/HankenGrotesk-SemiBold.ttf');
}

@font-face {
  font-family: HankenGrotesk-Bold;
  src: url('../../assets/fonts/HankenGrotesk-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
  background: light-dark(#e9dfd1, #1a1612);
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: none;
}

#root {
  display: flex;
  user-select: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A page can't set env(safe-area-inset-*), so pad whatever asks for them. */
[style*='safe-area-inset'] {
  padding: 44px 0 24px !important;
}

/* The camera and the home bar, which those insets keep clear. */
#root::before,
#root::after {
  content: '';
  position: fixed;
  z-index: 1;
  left: 50%;
  translate: -50%;
  border-radius: 99px;
  pointer-events: none;
}

#root::before {
  top: 14px;
  width: 16px;
  height: 16px;
  background: #000;
}

#root::after {
  bottom: 8px;
  width: 120px;
  height: 4px;
  background: #80776e99;
}

@media (orientation: landscape) and (min-width: 560px) and (max-height: 599px) {
  [style*='safe-area-inset'] {
    padding: 0 44px 20px !important;
  }

  #root::before {
    top: calc(50% - 8px);
    left: 22px;
  }
}

.desk {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 100%;
  background: light-dark(#d9cdb9, #2c251e);
}

.desk iframe {
  width: 390px;
  height: min(844px, 100vh - 96px);
  border: 10px solid #0b0908;
  border-radius: 52px;
  box-shadow: 0 24px 60px #0005;
}

.desk iframe.turned {
  width: min(844px, 100vw - 40px);
  height: 390px;
}

.desk button {
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  background: none;
  color: light-dark(#7d4b2d, #e09971);
  font: 15px HankenGrotesk-Medium;
  cursor: pointer;
}

/* A phone measures a row within its list's content. react-native-web takes off
   how far each positioned ancestor has scrolled, which would misplace a drag. */
[data-testid='draggable-list'] {
  position: static !important;
  transform: none !important;
}

/* In a browser, Gesture Handler stops a finger from scrolling wherever it watches
   for a gesture. Sheets, Now playing and rows that swipe must still scroll. */
[role='dialog'][style*='touch-action: none'],
[aria-label='Now playing'] [style*='touch-action: none']:not([role='slider']),
[data-testid='swipeable-row'] {
  touch-action: pan-y !important;
}

/* Otherwise a browser takes a finger on a drag handle for scrolling. */
[data-testid='draggable-list'] [aria-label^='Reorder'] {
  touch-action: none;
}

/* A phone keeps a covered screen laid out. The browser's navigator takes it out
   of the layout, and its lists would then measure every row as nothing. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
