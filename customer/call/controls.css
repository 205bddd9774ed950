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
