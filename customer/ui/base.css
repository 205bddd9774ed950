:root {
  --ink: #0f172a;
  --text: #111827;
  --label: #374151;
  --secondary: #6b7280;
  --hairline: #e5e7eb;
  --border: #d1d5db;
  --divider: #f3f4f6;
  --surface: #ffffff;
  --raised: #f9fafb;
  --danger: #dc2626;
  --danger-tint: #fef2f2;
  --link: #2563eb;
  --good: #15803d;
  --warn: #92400e;
  --warn-tint: #fffbeb;

  color: var(--text);
  background: var(--surface);
  font: 1rem/1.45 'Inter Variable', 'Noto Sans Arabic', system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

*,
::before,
::after {
  box-sizing: border-box;
}

body,
h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.25;
  letter-spacing: -0.01em;
  outline: none;
}

/* Spacing would break the joins between Arabic letters. */
[dir='rtl'] h1 {
  line-height: 1.5;
  letter-spacing: 0;
}

h2 {
  font-size: 1.125rem;
}

a {
  color: var(--link);
}

button,
input,
textarea {
  font: inherit;
  color: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

/* A title or a panel holds the focus only so that Tab starts from it. */
[tabindex='-1'] {
  outline: none;
}

[hidden] {
  display: none !important;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  display: inline-flex;
  flex: none;
  width: 1.25em;
  height: 1.25em;
}

[dir='rtl'] .icon.directional {
  scale: -1 1;
}

.ionicon {
  width: 100%;
  fill: currentColor;
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 32px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

.button.primary {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--surface);
}

.button.danger {
  color: var(--danger);
}

.icon-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.input {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
}

.input:focus-visible {
  outline-offset: -1px;
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.hint,
.error {
  color: var(--secondary);
  font-size: 0.8125rem;
}

.error {
  color: var(--danger);
}

.note {
  padding: 12px;
  border-radius: 10px;
  background: var(--warn-tint);
  color: var(--warn);
  font-size: 0.9375rem;
}

.note.danger {
  background: var(--danger-tint);
  color: #b91c1c;
}

.spinner {
  display: inline-block;
  flex: none;
  width: 1.125em;
  height: 1.125em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.9s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (prefers-reduced-motion) {
  * {
    animation: none !important;
  }
}
