.stage {
  --veil: rgb(15 23 42 / 78%);
  container: stage / size;
  position: relative;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: #0f172a;
  color: #fff;
  font-size: 13px;
  line-height: 1.35;
  user-select: none;
  -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent;
}
.stage * {
  box-sizing: border-box;
}
.stage button {
  border: 0;
  font: inherit;
  cursor: pointer;
}
.stage button:focus-visible {
  outline: 3px solid #93c5fd;
  outline-offset: -3px;
}

.stage-tiles {
  position: absolute;
  inset: 0;
}
.stage-tile {
  container: tile / size;
  position: absolute;
  overflow: hidden;
}
.stage-tiles:not([data-glimpse='true'])[data-mode='live'] > .stage-tile {
  border-radius: 10px;
}
.stage-tile[data-featured='false'] {
  background: #1e293b;
}
/* The self-view may float over the other's picture. */
.stage-tile[data-source='self'][data-featured='false'] {
  outline: 1px solid rgb(255 255 255 / 25%);
  outline-offset: -1px;
}
.stage[data-layout='fullscreen'] .stage-tiles > .stage-tile[data-source] {
  border-radius: 0;
}

/* The whole picture and no more, so that a place in this box is a place in the picture. */
.stage-picture {
  position: absolute;
  inset: 0;
  width: min(100cqw, 100cqh * var(--aspect));
  height: min(100cqh, 100cqw / var(--aspect));
  margin: auto;
}
.stage-picture[data-mirrored='true'] {
  transform: scaleX(-1);
}
.stage-picture video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.stage-more {
  position: absolute;
  top: 4px;
  inset-inline-start: 4px;
  padding: 2px 7px;
  border-radius: 999px;
  background: var(--veil);
}
