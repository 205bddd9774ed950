:host {
  all: initial !important;
}

* {
  box-sizing: border-box;
}

.floating {
  position: fixed;
  z-index: 2147483647;
  font: 600 16px/1.25 system-ui, sans-serif;
  -webkit-tap-highlight-color: transparent;
}

button {
  border: 0;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 2px solid #2563eb;
  outline-offset: 2px;
}

svg {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

[hidden] {
  display: none !important;
}

@media print {
  .floating {
    display: none !important;
  }
}
