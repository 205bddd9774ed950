.stage-icon {
  flex: none;
  width: 16px;
  height: 16px;
  fill: currentColor;
}
.stage-icon svg {
  display: block;
}
.stage-icon-warning {
  color: #fca5a5;
}

.stage-mark {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  padding: 4px;
  background: #1e293b;
  color: #cbd5e1;
  font-size: 15px;
  text-align: center;
}
.stage-initials {
  display: grid;
  place-content: center;
  width: 88px;
  height: 88px;
  border-radius: 50%;
  background: #334155;
  color: #fff;
  font-size: 30px;
}
[data-source='self'] .stage-initials {
  display: none;
}

/* In the picture's corner, which is not the tile's where a lone tile fills the stage. */
.stage-label {
  position: absolute;
  bottom: 12px;
  inset-inline-start: 12px;
  margin-block-end: max(0px, (100cqh - 100cqw / var(--aspect)) / 2);
  margin-inline-start: max(0px, (100cqw - 100cqh * var(--aspect)) / 2);
  display: flex;
  align-items: center;
  gap: 6px;
  max-width: calc(100% - 24px);
  padding: 5px 10px;
  border-radius: 999px;
  background: var(--veil);
  white-space: nowrap;
  pointer-events: none;
}
.stage-mark ~ .stage-label {
  margin: 0;
}
.stage-name {
  overflow: hidden;
  text-overflow: ellipsis;
  font-weight: 600;
}
.stage-role {
  color: #cbd5e1;
}

@container tile (max-height: 200px) or (max-width: 220px) {
  .stage-initials {
    display: none;
  }
  .stage-mark {
    padding-bottom: 22px;
    font-size: 12px;
  }
  .stage-label {
    bottom: 4px;
    inset-inline-start: 4px;
    gap: 4px;
    max-width: calc(100% - 8px);
    padding: 2px 7px;
    font-size: 12px;
  }
}
@container tile (max-width: 200px) {
  /* Above the name, where there is no room beside it. */
  .stage-role {
    position: absolute;
    bottom: calc(100cqh - 26px);
    inset-inline-start: 0;
    padding: 1px 6px;
    border-radius: 999px;
    background: var(--veil);
    font-size: 11px;
  }
}
@container tile (max-width: 112px) {
  .stage-role,
  .stage-bars[data-quality='good'] {
    display: none;
  }
}
[data-glimpse='true'] .stage-role {
  display: none;
}

.stage-bars {
  display: flex;
  flex: none;
  align-items: flex-end;
  gap: 2px;
  color: #4ade80;
}
.stage-bars i {
  width: 3px;
  height: 5px;
  border-radius: 1px;
  background: currentColor;
}
.stage-bars i:nth-child(2) {
  height: 8px;
}
.stage-bars i:nth-child(3) {
  height: 11px;
}
.stage-bars[data-quality='fair'] {
  color: #fbbf24;
}
.stage-bars[data-quality='poor'] {
  color: #f87171;
}
.stage-bars[data-quality='fair'] i:nth-child(3),
.stage-bars[data-quality='poor'] i:nth-child(n + 2) {
  background: #64748b;
}

.stage-level {
  width: 96px;
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background: #475569;
}
.stage-level i {
  display: block;
  height: 100%;
  background: #4ade80;
  transform-origin: left;
}
[dir='rtl'] .stage-level i {
  transform-origin: right;
}

.stage .stage-pin {
  position: absolute;
  top: 0;
  inset-inline-end: 0;
  display: grid;
  place-content: start end;
  min-width: 44px;
  height: 44px;
  padding: min(8px, 3cqmin);
  background: none;
  color: #fff;
}
.stage-pin > span {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 4px;
  border-radius: 999px;
  background: var(--veil);
  font-size: 12px;
}
.stage-pin > span > span + span {
  padding-inline-end: 4px;
}
.stage-pin[aria-pressed='true'] > span {
  background: #fff;
  color: #0f172a;
}
@container tile (max-width: 180px) {
  .stage-pin > span > span + span {
    display: none;
  }
}

.stage-tile[data-speaking='true']::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: inherit;
  box-shadow: inset 0 0 0 2px #4ade80;
  pointer-events: none;
}

/* A ring, so that the spot itself stays in view. Its dark edges show on any picture. */
.stage-point {
  position: absolute;
  width: clamp(24px, 12cqmin, 56px);
  aspect-ratio: 1;
  border: 3px solid #fbbf24;
  border-radius: 50%;
  box-shadow: 0 0 0 2px #0f172a, inset 0 0 0 2px #0f172a;
  translate: -50% -50%;
}
@media (prefers-reduced-motion: no-preference) {
  .stage-point {
    animation: stage-point 0.3s ease-out;
  }
}
@keyframes stage-point {
  from {
    scale: 2.5;
  }
}

.stage-notices {
  position: absolute;
  inset: calc(16px + env(safe-area-inset-top)) 16px auto;
  display: grid;
  justify-items: center;
  gap: 6px;
  pointer-events: none;
}
.stage-notices p {
  display: flex;
  align-items: center;
  gap: 8px;
  max-width: 520px;
  margin: 0;
  padding: 8px 14px;
  border-radius: 12px;
  background: rgb(15 23 42 / 90%);
  font-size: 14px;
  overflow-wrap: anywhere;
}
.stage .stage-notices button {
  flex: none;
  min-height: 44px;
  margin-block: -8px;
  margin-inline: 0 -8px;
  padding: 0 8px;
  background: none;
  color: #93c5fd;
  font-weight: 600;
  pointer-events: auto;
}

/* Fullscreen hides the app's own sign. */
.stage-sharing {
  position: absolute;
  bottom: 12px;
  inset-inline-end: 12px;
  display: flex;
  align-items: center;
  gap: 6px;
  margin: 0;
  padding: 5px 10px;
  border-radius: 999px;
  background: #fffbeb;
  color: #b45309;
  font-weight: 600;
}

.stage .stage-play {
  position: absolute;
  top: 50%;
  left: 50%;
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 20px;
  border-radius: 999px;
  background: #fff;
  color: #0f172a;
  font-size: 16px;
  font-weight: 600;
  white-space: nowrap;
  transform: translate(-50%, -50%);
}
.stage-pin:active,
.stage-play:active,
.stage-notices button:active {
  opacity: 0.7;
}

/* Floating over something shared, there is room for the picture and the way to sound, no more. */
[data-glimpse='true'][data-mode='live'] ~ .stage-notices {
  clip-path: inset(50%);
}
.stage [data-glimpse='true'] ~ .stage-play {
  z-index: 1;
  width: 90%;
  padding: 4px 8px;
  border-radius: 12px;
  font-size: 12px;
  white-space: normal;
}
