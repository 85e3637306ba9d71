/* Gives the page and its scrollbars the system's theme before the app has drawn anything. */
:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

/* Rows fill containers that clip, so the focus ring is drawn inside them. */
:focus-visible {
  outline-offset: -2px;
}
