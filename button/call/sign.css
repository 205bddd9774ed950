.outline {
  inset: 0;
  border: 3px solid #15803d;
  pointer-events: none;
}

.sign {
  --margin: 6px;
  display: flex;
  align-items: center;
  width: max-content;
  max-width: min(560px, 100% - 2 * var(--margin));
  border-radius: 22px;
  background: #15803d;
  box-shadow: 0 2px 10px #0f172a40;
  color: #fff;
  font-size: 14px;
}

p {
  display: flex;
  align-items: center;
  align-self: stretch;
  gap: 8px;
  margin: 0;
  padding-block: 4px;
  padding-inline: 14px 6px;
  overflow-wrap: anywhere;
}

button {
  flex: none;
  min-height: 44px;
  padding: 0 14px;
  border: 5px solid transparent;
  border-radius: 22px;
  background: #fff padding-box;
  color: #14532d;
}
