.stage .stage-tap,
.stage .stage-pointing {
  padding: 0;
  background: none;
}
.stage-tap {
  position: absolute;
  inset: 0;
  width: 100%;
}
.stage .stage-pointing {
  box-shadow: inset 0 0 0 2px #fbbf24;
  cursor: crosshair;
}

/* Above the name, and in fullscreen above the app's controls. */
.stage-tools {
  position: absolute;
  inset: auto 0 min(48px, 16cqh);
  display: flex;
  justify-content: center;
  gap: 8px;
  pointer-events: none;
}
[data-layout='fullscreen'] .stage-tools {
  bottom: 120px;
}
.stage .stage-tools button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 999px;
  background: var(--veil);
  color: #fff;
  font-size: 15px;
  font-weight: 600;
  pointer-events: auto;
}
.stage .stage-tools button[aria-pressed='true'] {
  background: #fff;
  color: #0f172a;
}
.stage-tools button:active {
  opacity: 0.7;
}
.stage-tools .stage-icon {
  width: 20px;
  height: 20px;
}
@container tile (max-width: 400px) {
  .stage .stage-tools button {
    padding: 0;
  }
  /* Still read aloud. */
  .stage-tools button > span + span {
    position: absolute;
    clip-path: inset(50%);
  }
}
