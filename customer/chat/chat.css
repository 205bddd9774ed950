/* Reversed, so that it stays at the newest message unless someone scrolls up. */
.chat-log {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-height: 0;
  padding: 8px 12px;
  overflow-y: auto;
}

.chat-log:focus-visible {
  outline-offset: -2px;
}

.chat-log > .hint {
  margin: auto;
}

.chat-kept {
  padding: 0 12px 4px;
  text-align: center;
}

.chat-message {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 2px;
  margin-top: 6px;
}

.chat-message > p {
  max-width: 85%;
  padding: 8px 14px;
  border-radius: 14px;
  background: var(--divider);
  white-space: pre-wrap;
}

.chat-message a {
  color: inherit;
  text-decoration: underline;
}

.chat-message.own {
  align-items: flex-end;
}

.chat-message.own > p {
  background: var(--ink);
  color: var(--surface);
}

.chat-composer {
  display: flex;
  gap: 8px;
  padding: 8px 12px;
  border-top: 1px solid var(--hairline);
}

.chat-composer > .input {
  min-height: 44px;
  padding-inline: 18px;
  border-radius: 22px;
}

.chat-composer > button {
  background: var(--ink);
  color: var(--surface);
}
