.share-list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  width: min(100%, 560px);
  margin-inline: auto;
  padding: 16px;
}

.share-field {
  display: grid;
  gap: 6px;
}

.share-field > label,
.share-list h3 {
  margin: 0;
  color: var(--label);
  font-size: 0.8125rem;
  font-weight: 400;
}

.share-link {
  display: flex;
  gap: 8px;
}

.share-link > .button,
.share-list li > .button {
  flex: none;
}

.share-list ul {
  margin: 0;
  padding: 0;
}

.share-list li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 8px;
  border-bottom: 1px solid var(--divider);
}

.share-list li > div {
  flex: 1;
  min-width: 0;
}

.share-list strong,
.share-bar h3 {
  display: block;
  margin: 0;
  overflow: hidden;
  font-size: 0.9375rem;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.share-bar,
.share-pager {
  display: flex;
  align-items: center;
  padding-inline: 4px;
}

.share-bar h3 {
  flex: 1;
}

/* The item needs the height, so Close shares the row of its title. */
.panel:has(.share-bar) {
  position: relative;
}

.panel:has(.share-bar) > header {
  position: absolute;
  inset-inline-end: 0;
  border: 0;
}

.panel:has(.share-bar) > header > h2 {
  display: none;
}

.panel .share-bar {
  padding-inline-end: 48px;
}

.share-bar a,
.share-pager a {
  color: inherit;
}

.share-pager {
  justify-content: center;
  gap: 8px;
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
}

.share-view {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 0;
  overflow: auto;
  border-block: 1px solid var(--hairline);
  background: var(--raised);
}

.share-page {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

div.share-page {
  overflow-y: auto;
}

iframe.share-page {
  background: var(--surface);
}

.share-page:focus-visible {
  outline-offset: -2px;
}

.share-photo {
  display: flex;
  flex-direction: column;
}

.share-photo > [role='group'] {
  container-type: size;
  flex: 1;
  overflow: auto;
  outline-offset: -2px;
}

.share-photo > [role='group'] > div {
  --across: calc(100cqw * var(--zoom));
  --down: calc(100cqh * var(--zoom));
  position: relative;
  width: var(--across);
  height: var(--down);
  overflow: hidden;
}

.share-photo img {
  position: absolute;
  top: 50%;
  left: 50%;
  width: var(--across);
  height: var(--down);
  object-fit: contain;
  translate: -50% -50%;
}

.share-photo img[data-sideways='true'] {
  width: var(--down);
  height: var(--across);
}

.share-notice {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 16px;
  text-align: center;
}
