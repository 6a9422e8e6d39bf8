@font-face {
  font-family: Inter;
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-style: italic;
  font-display: swap;
  src: url('../assets/fonts/Inter-Italic.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-style: normal;
  font-display: swap;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 800;
  font-style: normal;
  font-display: swap;
  src: url('../assets/fonts/Inter-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
}

body {
  overflow: hidden;
}

/* The app gives up room to the preview's bar. */
body,
#root {
  display: flex;
  flex-direction: column;
  min-height: 0;
}

/* Drawn inside the control, where a card or a scrolling row cannot clip it. */
:focus-visible {
  outline-offset: -2px;
}

/* The lists keep their own place when rows change size. The browser would correct it a second time. */
* {
  overflow-anchor: none;
}
