.controls {
  display: flex;
  justify-content: center;
  padding: 10px 4px 8px;
  color: var(--surface);
}

.control {
  display: flex;
  flex: 0 1 76px;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  min-width: min-content;
  padding: 0 2px;
  border-radius: 10px;
  font-size: clamp(10px, 3vw, 12px);
  white-space: nowrap;
}

.control > .disc {
  position: relative;
  display: grid;
  place-items: center;
  width: clamp(36px, 11.4vw, 48px);
  aspect-ratio: 1;
  border-radius: 50%;
  background: #ffffff24;
  font-size: 18px;
}

.control.lit > .disc {
  background: var(--surface);
  color: var(--ink);
}

.control.danger > .disc {
  background: var(--danger);
}

.control.danger .icon {
  rotate: 135deg;
}

.control .count {
  position: absolute;
  top: -4px;
  inset-inline-end: -4px;
  min-width: 20px;
  padding: 0 5px;
  border-radius: 10px;
  background: var(--link);
  color: var(--surface);
  font-size: 12px;
  font-weight: 700;
  line-height: 20px;
}

/* A mark, and no part of the button's text: its name says the number in a sentence. */
.control .count::before {
  content: attr(data-count);
}

.device-menu-place {
  flex: none;
  margin-block-start: 2px;
  margin-inline: -12px 0;
}

.device-menu-place > .note {
  position: fixed;
  inset: auto 8px 8px;
  z-index: 2;
}

/* A phone's row of controls is full, so each menu goes above its control. */
@media (max-width: 559px) {
  .call > .controls:has(.device-menu-place) {
    padding-block-start: 44px;
  }

  .call .device-menu-place {
    width: 0;
    margin: -44px 0 0;
  }

  .call .device-menu-place > .icon-button {
    margin-inline-start: calc(-22px - min(50vw / var(--controls, 5), 38px));
  }

  .controls:has(> .control:nth-of-type(6)) {
    --controls: 6;
  }

  .controls:has(> .control:nth-of-type(7)) {
    --controls: 7;
  }
}
