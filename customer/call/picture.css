.picture-handle {
  display: none;
}

/* On a phone the shared thing fills the screen, and the speaker floats over it. */
@media (max-width: 599px), (max-height: 480px) {
  .live:has(.call[data-panel='wide']) > .masthead:not(.embedded *) {
    display: none;
  }

  .live .call[data-panel='wide'] {
    position: relative;
    grid-template:
      'status' auto
      'panel' minmax(0, 1fr)
      'controls' auto / minmax(0, 1fr);
    padding: env(safe-area-inset-top) 0 0;
  }

  /* Left and top in any language, since a finger moves it. */
  .call[data-panel='wide'] > .picture {
    position: absolute;
    z-index: 1;
    grid-area: panel;
    top: calc(8px + var(--y) * (100% - 16px));
    left: calc(8px + var(--x) * (100% - 16px));
    width: 160px;
    height: 90px;
    border-radius: 10px;
    outline: 1px solid var(--surface);
    translate: calc(var(--x) * -100%) calc(var(--y) * -100%);
  }

  .call[data-panel='wide']
    > .picture:has([data-featured='true'][data-upright='true']) {
    width: 90px;
    height: 160px;
  }

  .live
    .call[data-panel='wide']
    > .picture:has([data-featured='true'] ~ [data-featured='true']) {
    width: 160px;
    height: 186px;
  }

  .call[data-panel='wide'] .stage {
    overflow: visible;
    border-radius: inherit;
  }

  .call[data-panel='wide'] .stage-tiles {
    overflow: hidden;
    border-radius: inherit;
  }

  /* Too long for the picture, notices span the screen just over or under it, and move with it. */
  .call[data-panel='wide'] > .picture .stage-notices {
    --across: calc(100vw - 16px);
    inset: calc(100% + 8px) auto auto calc(var(--x) * (100% - var(--across)));
    width: var(--across);
    clip-path: none;
  }

  .call[data-panel='wide'] > .picture[data-low='true'] .stage-notices {
    inset-block: auto calc(100% + 8px);
  }

  .call[data-panel='wide'] .picture-handle {
    position: absolute;
    inset: 0;
    display: block;
    width: 100%;
    outline-offset: -3px;
    cursor: grab;
    touch-action: none;
  }
}
