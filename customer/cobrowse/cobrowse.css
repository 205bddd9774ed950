/* The bars keep one height whoever leads, so that the page between them keeps its size. */
.cobrowse-bar {
  display: flex;
  flex: none;
  align-items: center;
  height: 3.25rem;
  padding-inline: 8px;
}

.cobrowse-address {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 6px;
  min-width: 0;
  height: 44px;
  padding-inline: 10px;
  border-radius: 8px;
  background: var(--divider);
}

.cobrowse-address > .icon {
  color: var(--secondary);
  font-size: 11px;
}

.cobrowse-address > input {
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  outline: none;
  background: none;
  font-size: 0.875rem;
  text-overflow: ellipsis;
}

/* Smaller text makes iOS zoom the page when the field takes the focus. */
.cobrowse-address > input:focus {
  font-size: 1rem;
}

.cobrowse-address:focus-within {
  outline: 2px solid var(--link);
}

.cobrowse-room {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow: clip;
  border-block: 1px solid var(--hairline);
  background: var(--divider);
}

.cobrowse-page {
  position: absolute;
  top: 0;
  left: 50%;
  translate: -50% 0;
  transform-origin: top;
}

.cobrowse-room > progress {
  position: absolute;
  top: 0;
  width: 100%;
  height: 3px;
  border: 0;
  background: none;
  appearance: none;
}

.cobrowse-room > progress::-webkit-progress-bar {
  background: none;
}

.cobrowse-room > progress::-webkit-progress-value {
  background: var(--link);
}

.cobrowse-room > progress::-moz-progress-bar {
  background: var(--link);
}

.cobrowse-cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 24px;
  background: var(--surface);
  text-align: center;
}

.cobrowse-cover > .icon {
  color: var(--secondary);
  font-size: 28px;
}

.cobrowse-cover > p {
  color: var(--secondary);
  font-size: 0.875rem;
}

.cobrowse-notice {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  align-items: center;
  border-top: 1px solid var(--hairline);
  background: var(--raised);
  color: var(--label);
  font-size: 0.8125rem;
}

.cobrowse-notice > p {
  flex: 1;
  padding: 8px 12px;
}

.cobrowse-notice.warning {
  background: var(--warn-tint);
  color: var(--warn);
}

.cobrowse-notice.danger {
  background: var(--danger-tint);
  color: #b91c1c;
}

.cobrowse-lead {
  gap: 6px;
  padding-left: 12px;
}

.cobrowse-lead > p {
  flex: 1;
  min-width: 0;
  font-size: 0.875rem;
  line-height: 1.3;
}

.cobrowse-lead > p > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.cobrowse-lead strong {
  font-weight: 600;
}

.cobrowse-lead small {
  color: var(--secondary);
  font-size: 0.75rem;
}

.cobrowse-lead > .button {
  flex: none;
  min-height: 44px;
  padding: 0 10px;
  font-size: 0.875rem;
}
