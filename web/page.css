html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #2563eb;
  outline-offset: -1px;
}

/* A dialog, a panel or a screen holds the focus only so that Tab starts inside it. */
[tabindex='-1'] {
  outline: none;
}
