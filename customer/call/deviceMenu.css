.device-menu {
  width: min(400px, 100% - 16px);
  max-width: none;
  margin-block-end: 8px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
}

.device-menu::backdrop {
  background: #0f172a66;
}

.device-menu form {
  display: grid;
  gap: 16px;
  padding: 20px;
}

.device-menu fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.device-menu legend {
  padding: 0;
  font-weight: 600;
}

.device-menu label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}

.device-menu input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--ink);
}
