html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

/* A scroll bar would take width from the page; the app shows the progress. */
::-webkit-scrollbar {
  display: none;
}
