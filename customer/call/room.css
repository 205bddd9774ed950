.eyebrow {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--label);
  font-size: 0.8125rem;
  font-weight: 600;
}

.pulse {
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--ink);
  animation: pulse 1.2s steps(2, jump-none) infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.25;
  }
}

.frame.live {
  container: live / size;
  position: fixed;
  inset: var(--visible-top, 0) 0 auto;
  height: var(--visible-height, 100dvh);
  min-height: 0;
  background: var(--ink);
}

.live > .masthead {
  border: 0;
  background: none;
  color: var(--surface);
}

.elapsed {
  flex: none;
  color: var(--border);
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
}

.room {
  flex: 1;
  min-height: 0;
}

.call {
  display: grid;
  height: 100%;
  grid-template:
    'status' auto
    'picture' minmax(0, var(--picture, 1fr))
    'panel' minmax(0, var(--panel, 0fr))
    'controls' auto / minmax(0, 1fr);
}

.call[data-panel='narrow'] {
  --panel: 1.8fr;
}

.call[data-panel='narrow']:has([data-source='screen']) {
  --panel: 1fr;
}

.call[data-panel='wide'] {
  --panel: 3.4fr;
}

.call > .picture {
  grid-area: picture;
}

.call > .controls {
  grid-area: controls;
}

.call-status {
  grid-area: status;
}

.call-status p {
  display: flex;
  align-items: center;
  gap: 12px;
  max-width: 520px;
  margin: 0 auto 8px;
  width: calc(100% - 16px);
  padding: 10px 14px;
  border-radius: 10px;
  background: var(--surface);
  font-size: 0.9375rem;
  font-weight: 600;
}

.call-status .with-buttons {
  gap: 8px;
  padding-block: 6px;
  padding-inline-end: 6px;
}

.call-status .hold > .elapsed {
  color: inherit;
}

.call-status .hold > :nth-child(2),
.call-status .with-buttons > span {
  flex: 1;
}

.call-status .with-buttons > .button {
  flex: none;
  min-height: 44px;
  padding-block: 0;
}

.call-status .question {
  flex-wrap: wrap;
  padding: 10px 12px;
}

.call-status .question > span {
  flex-basis: 100%;
}

.call-status .question > .button {
  flex: 1;
}

.call-status .sharing {
  background: var(--warn-tint);
}

.call-status small {
  display: block;
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.panel {
  display: flex;
  flex-direction: column;
  grid-area: panel;
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface);
}

.panel > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-inline: 16px 4px;
  border-bottom: 1px solid var(--hairline);
}

.panel-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: auto;
}

.panel-body > :is(.spinner, .note) {
  margin: auto;
}

/* By width, since an open keyboard makes an upright phone wider than it is tall. */
@media (min-width: 600px) and (orientation: landscape) {
  .call[data-panel] {
    grid-template:
      'status status' auto
      'picture panel' minmax(0, 1fr)
      'controls controls' auto / var(--columns);
    padding-inline-end: 8px;
  }

  .call[data-panel='narrow'] {
    --columns: minmax(0, 1fr) min(380px, 55%);
  }

  .call[data-panel='wide'] {
    --columns: min(340px, 28%) minmax(0, 1fr);
  }
}

/* Above a keyboard, the faces and the messages share what is left. */
@container live (max-height: 480px) and (max-width: 599px) {
  .live:has([data-panel]) > .masthead:not(.embedded *) {
    display: none;
  }
}

@container live (max-height: 480px) {
  .live > .masthead {
    padding-block: 4px;
  }

  .call > .controls {
    padding-block: 4px;
  }

  .call .control {
    gap: 0;
    font-size: 0;
  }
}
