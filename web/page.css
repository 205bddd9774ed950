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

/* A dialog or a panel holds the focus only so that Tab starts inside it. */
[tabindex='-1']:is([role='dialog'], [role='alertdialog'], [role='region']) {
  outline: none;
}
