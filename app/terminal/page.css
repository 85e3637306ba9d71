html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-text-size-adjust: 100%;
}

main {
  position: absolute;
  inset: 4px 0 4px 16px;
  touch-action: none;
}
