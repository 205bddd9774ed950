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
    overflow: hidden;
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
