.stage {
  --gap: 8px;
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

/* One or two people: the featured picture fills the stage, and the self-view floats. */
.stage-tiles {
  position: absolute;
  inset: 0;
}
.stage-tile {
  container: tile / size;
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: #1e293b;
}
.stage-tile[data-featured='false'] {
  inset-block: auto 12px;
  inset-inline: auto 12px;
  width: clamp(96px, 24cqmax, 220px);
  aspect-ratio: 16 / 10;
  border-radius: 10px;
  outline: 1px solid rgb(255 255 255 / 25%);
}
.stage-tile[data-featured='false'][data-upright='true'] {
  width: clamp(72px, 14cqmax, 140px);
  aspect-ratio: 3 / 4;
}

/* More: the featured picture above a strip, which wraps after three on a tall stage. */
[data-layout='tiles'] > [data-several='true'] {
  --columns: var(--thumbnails);
  --rows: 1;
  --width: min(240px, (100cqw - var(--gap)) / var(--columns) - var(--gap));
  --height: min(22cqh, var(--width) * 0.7);
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-content: flex-start;
  gap: var(--gap);
  padding: var(--gap);
}
@container stage (orientation: portrait) {
  [data-layout='tiles'] > [data-several='true'][data-crowded='true'] {
    --columns: 3;
    --rows: var(--rows-of-three);
  }
}
[data-layout='tiles'] > [data-several='true'] > .stage-tile[data-featured] {
  position: relative;
  inset: auto;
  width: calc(var(--width) - 0.1px);
  height: var(--height);
  aspect-ratio: auto;
  border-radius: 10px;
  outline: 0;
}
[data-layout='tiles']
  > [data-several='true']
  > .stage-tile[data-featured='true'] {
  order: -1;
  width: 100%;
  height: calc(100% - var(--rows) * (var(--height) + var(--gap)));
}

.stage[data-layout='hidden'] .stage-tiles,
.stage[data-layout='fullscreen'] [data-featured='false'] {
  display: none;
}

.stage-tile video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.stage-tile[data-uncropped='true'] video {
  object-fit: contain;
}
.stage-tile[data-source='self'][data-uncropped='false'] video {
  transform: scaleX(-1);
}
/* Filling a wide tile with a phone's upright picture would leave only a nose. */
@container tile (orientation: landscape) {
  .stage-tile[data-upright='true'] video {
    object-fit: contain;
  }
}
/* Nor may a tall tile cut a wide picture to a sliver. */
[data-layout='tiles'] [data-upright='false'][data-uncropped='false'] video {
  inset: 0;
  max-height: 100cqw;
  margin: auto;
}
@container tile (min-width: 360px) {
  [data-layout='tiles'] [data-upright='false'][data-uncropped='false'] video {
    max-height: 135cqw;
  }
}

/* On a narrow stage the self-view floats above the name, not beside it. */
@container stage (max-width: 480px) {
  [data-several='false'] > .stage-tile[data-featured='false'] {
    bottom: 48px;
  }
}
