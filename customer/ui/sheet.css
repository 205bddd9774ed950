.frame {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding: env(safe-area-inset-top) env(safe-area-inset-right)
    env(safe-area-inset-bottom) env(safe-area-inset-left);
}

.masthead {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--hairline);
}

.masthead > :nth-child(3) {
  margin-inline-start: auto;
}

.logo {
  max-width: 120px;
  max-height: 28px;
}

.privacy {
  text-align: center;
}

.privacy a {
  display: inline-block;
  padding: 13px 16px;
  color: var(--label);
  font-size: 0.8125rem;
}

.masthead strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.sheet,
.sheet > form {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
}

.sheet {
  padding: 24px 16px 16px;
}

.intro,
.message,
.field,
.actions {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.lead {
  color: var(--secondary);
}

.actions {
  margin-top: auto;
  text-align: center;
}

.message {
  flex: 1;
  align-items: center;
  justify-content: center;
  text-align: center;
}

.message > .icon {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  padding: 16px;
  border-radius: 50%;
  background: var(--divider);
}

.field {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field > label[for],
.field > legend {
  padding: 0;
  color: var(--label);
  font-size: 0.8125rem;
  font-weight: 600;
}

.field > legend {
  margin-bottom: 8px;
}

/* An alert has to be on the page before it speaks. */
.field > .error:empty {
  position: absolute;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 10px;
  font-size: 0.9375rem;
  font-weight: 600;
  cursor: pointer;
}

.choice:active,
.choice:has(:checked) {
  border-color: var(--ink);
  background: var(--raised);
}

.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--ink);
}

.mirror {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: hidden;
  border-radius: 12px;
  background: var(--ink);
}

.picture {
  position: relative;
}

.picture > .stage {
  position: absolute;
  inset: 0;
}

.mirror > .picture {
  flex: 1;
  min-height: 180px;
}

@media (min-width: 600px) {
  .frame {
    background: var(--raised);
  }

  .masthead {
    background: var(--surface);
  }

  .sheet {
    flex: none;
    width: 520px;
    margin: clamp(16px, 7vh, 80px) auto 16px;
    padding: 32px;
    border: 1px solid var(--hairline);
    border-radius: 12px;
    background: var(--surface);
  }

  .mirror > .picture {
    min-height: 255px;
  }
}
