@font-face {
  font-family: Inter;
  font-display: swap;
  font-weight: 400 600;
  src: url('../assets/fonts/inter_medium.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0f172a;
  font-family: Inter, system-ui, sans-serif;
}
