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
