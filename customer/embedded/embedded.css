.embedded {
  overscroll-behavior: contain;
}

/* The window's own buttons lie over the end of the masthead, so it is always there. */
.embedded .masthead {
  display: flex !important;
  position: sticky;
  z-index: 2;
  inset-block-start: 0;
  flex: none;
  height: 48px;
  padding-block: 0;
  padding-inline-end: 96px;
}

.embedded .frame:not(.live) > .masthead {
  background: var(--surface);
}

.embedded .language > span:not(.icon, .note) {
  display: none;
}

.embedded .sheet {
  gap: 16px;
  padding-block-start: 16px;
}

/* The small tile: the place in the queue, or the face with Mute, anything new, and End. */
@media (max-width: 240px) {
  .embedded {
    overflow: hidden;
  }

  .embedded .frame > .masthead,
  .embedded :is(.eyebrow, .lead, .actions, .call-status small),
  .embedded .sheet .picture,
  .embedded .call-status button,
  .embedded .intro:has(.note) h1,
  .embedded .controls > :not(:first-child, .danger, :has(.count)) {
    display: none !important;
  }

  .embedded .frame {
    height: 100dvh;
  }

  .embedded .sheet {
    gap: 0;
    min-height: 0;
    padding: 40px 0 0;
  }

  .embedded .intro {
    flex: 1;
    justify-content: center;
    min-height: 0;
    padding: 0 8px 4px;
    overflow: hidden;
    text-align: center;
  }

  .embedded .intro .note {
    padding: 0;
    background: none;
    font-size: 0.6875rem;
    line-height: 1.25;
  }

  .embedded h1 {
    font-size: 0.9375rem;
  }

  .embedded .mirror {
    flex: none;
    border-radius: 0;
  }

  .embedded .controls {
    justify-content: space-evenly;
    height: 52px;
    padding: 4px 0 !important;
  }

  .embedded .device-menu-place {
    display: none;
  }

  .embedded .control {
    flex: 0 1 44px;
    justify-content: center;
    gap: 0;
    padding: 0;
    font-size: 0;
  }

  .embedded .call-status {
    position: absolute;
    z-index: 1;
    inset: auto 0 52px;
  }

  .embedded .call-status p {
    gap: 6px;
    margin-block-end: 4px;
    padding: 4px 6px;
    font-size: 0.6875rem;
  }
}
