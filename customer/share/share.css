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

.share-bar a {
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
  object-fit: contain;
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

.share-notice {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 16px;
  text-align: center;
}
