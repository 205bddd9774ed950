button {
  inset-block-end: max(16px, env(safe-area-inset-bottom));
  inset-inline-end: 16px;
  display: flex;
  align-items: center;
  gap: 10px;
  max-width: calc(100% - 32px);
  min-height: 52px;
  padding: 6px 20px;
  border-radius: 26px;
  background: #0f172a;
  box-shadow: 0 0 0 1px #ffffff59, 0 4px 16px #0f172a40;
  color: #fff;
  text-align: start;
}

small {
  display: block;
  color: #cbd5e1;
  font-size: 12px;
  font-weight: 400;
}
