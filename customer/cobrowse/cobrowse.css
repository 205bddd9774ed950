/* The bars keep one height whoever leads, so that the page between them keeps its size. */
.cobrowse-bar {
  display: flex;
  flex: none;
  align-items: center;
  height: 3.25rem;
  padding-inline: 8px;
}

.cobrowse-address {
  flex: 1;
  min-width: 0;
  height: 44px;
  padding-inline: 10px;
  border: 0;
  border-radius: 8px;
  background: var(--divider);
  font-size: 0.875rem;
  text-overflow: ellipsis;
}

/* Smaller text makes iOS zoom the page when the field takes the focus. */
.cobrowse-address:focus {
  font-size: 1rem;
}

/* The page needs the height, so Close shares the address's row. */
.panel:has(.cobrowse-top) {
  position: relative;
}

.panel:has(.cobrowse-top) > header {
  position: absolute;
  inset-inline-end: 0;
  height: 3.25rem;
  padding: 0;
  border: 0;
}

.panel:has(.cobrowse-top) > header > h2 {
  display: none;
}

.panel:has(.cobrowse-top) .cobrowse-top {
  padding-inline-end: 44px;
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
  place-content: safe center;
  justify-items: center;
  gap: 8px;
  overflow: auto;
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

/* High up, and with room to scroll clear of the picture that floats over a phone's panel. */
.cobrowse-cover:has(.cobrowse-answers) {
  align-content: start;
  padding-bottom: 176px;
}

.cobrowse-answers {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
  margin-top: 8px;
}

/* At the top, since the button that a notice speaks of is usually at the foot. */
.cobrowse-notice {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  border-bottom: 1px solid var(--hairline);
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
  padding-inline-start: 12px;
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

.cobrowse-lead.sharing {
  background: var(--warn-tint);
}

/* Every name must be readable, so these wrap. */
.cobrowse-lead.sharing > p {
  max-height: 100%;
  overflow: auto;
  font-size: 0.8125rem;
}

.cobrowse-lead.sharing strong {
  white-space: normal;
}
