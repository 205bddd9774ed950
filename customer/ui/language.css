.language {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  margin-block: -10px;
  margin-inline-end: -8px;
  padding-inline: 8px;
  border-radius: 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

.language:has(:focus-visible) {
  outline: 2px solid var(--link);
}

.language select {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  /* The system's own font, so that naming a language fetches none. Under 16px, iOS zooms in. */
  font: 1rem system-ui, sans-serif;
  cursor: pointer;
}

.language .note {
  position: absolute;
  inset-block-start: 100%;
  inset-inline-end: 8px;
  z-index: 2;
  width: 240px;
  font-weight: 400;
}
