.window {
  width: min(390px, 100% - 2 * var(--margin));
  height: min(660px, 100% - 2 * var(--margin));
  overflow: hidden;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 0 0 1px #0f172a1f, 0 8px 32px #0f172a47;
  color: #111827;
}

.window.wide {
  width: min(1040px, 100% - 2 * var(--margin));
  height: min(780px, 100% - 2 * var(--margin));
}

.window.live {
  background: #0f172a;
  color: #fff;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.edge {
  position: absolute;
  top: 0;
  display: none;
}

/* Both lie over the masthead of the page in the frame. */
.handle,
.tools {
  position: absolute;
  inset: 0 0 auto;
  height: 48px;
}

.tools {
  display: flex;
  justify-content: end;
  padding: 2px;
  pointer-events: none;
}

.tools button {
  display: grid;
  place-items: center;
  width: 44px;
  padding: 0;
  border-radius: 50%;
  outline-offset: -4px;
  background: none;
  color: inherit;
  pointer-events: auto;
}

.tools svg {
  width: 20px;
  height: 20px;
}

.window.small {
  width: 224px;
  height: 216px;
  border-radius: 12px;
}

/* All but the call's controls. */
.small .handle {
  height: calc(100% - 52px);
}

.small .tools {
  justify-content: space-between;
  padding: 0;
  height: 44px;
}

.small.live .tools button {
  background: radial-gradient(circle, #0f172a99 15px, transparent 16px);
}

.small .tools svg {
  width: 17px;
  height: 17px;
}

@media (max-width: 599px), (max-height: 480px) {
  .window:not(.small) {
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: 0;
    translate: none;
  }

  /* They turn Tab back from the page, which is covered. A shared page's Stop must stay in reach. */
  .window:not(.small, .shared) .edge {
    display: block;
  }

  /* Under the sign of a shared page, which would cover its buttons. */
  .window.shared:not(.small) {
    top: 56px;
    height: calc(100% - 56px);
  }

  .window:not(.small) :is(.move, .handle) {
    display: none;
  }

  .window.small {
    width: 136px;
    height: 188px;
  }
}
