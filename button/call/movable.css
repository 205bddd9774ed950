/* --x and --y run from 0 to 1 over the free room, so no change of size can push it off screen. */
.movable {
  --margin: 12px;
  top: calc(var(--margin) + var(--y) * (100% - 2 * var(--margin)));
  left: calc(var(--margin) + var(--x) * (100% - 2 * var(--margin)));
  translate: calc(var(--x) * -100%) calc(var(--y) * -100%);
}

.handle {
  cursor: grab;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
}

.dragged .handle {
  cursor: grabbing;
}

/* A frame under a fast pointer would take its events. */
.dragged iframe {
  pointer-events: none;
}
