html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

#splash-screen {
  position: fixed;
  inset: 0;
  color-scheme: light dark;
  background: Canvas;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* react-native-web ignores `thumbColor` while a switch is on, and paints the thumb teal. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}

/* As on a phone, an icon keeps its size in a crowded row. */
svg {
  flex-shrink: 0;
}
