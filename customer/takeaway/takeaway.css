.takeaway {
  display: flex;
  flex-direction: column;
  gap: 4px;
  margin-block-end: 12px;
  text-align: start;
}

.takeaway h2 {
  margin: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}

.takeaway ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.takeaway li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 8px;
  border-block-end: 1px solid var(--hairline);
}

.takeaway li > div {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.takeaway a {
  text-decoration: none;
}

.rating {
  text-align: center;
}

.rating [role='radiogroup'] {
  display: flex;
  justify-content: center;
}

/* Its room is kept, or Send would appear under the finger that chose a star. */
.rating > .actions {
  min-height: 52px;
}

.rating label {
  position: relative;
  display: flex;
  padding: 10px;
  border-radius: 8px;
}

.rating label:has(:focus-visible) {
  outline: 2px solid var(--ink);
}

.rating label .icon {
  width: 30px;
  height: 30px;
  pointer-events: none;
}

.rating input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
