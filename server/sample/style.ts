/** The clinic's own look, which has nothing to do with the desk's. */
export const style = `
:root { --deep: #134e4a; --river: #0f766e; --mist: #dcefea; --paper: #fbfaf6; --line: #d9ded8;
  background: var(--paper); color: #1c2a28; font: 1rem/1.5 system-ui, sans-serif }
* { box-sizing: border-box; margin: 0 }
body { display: flex; flex-direction: column; min-height: 100dvh; overflow-wrap: anywhere }
header, main, footer { width: 100%; max-width: 1000px; margin-inline: auto; padding: 16px 20px }
main { flex: 1; display: grid; align-content: start; gap: 24px; padding-block: 20px 48px }
footer { padding-bottom: 96px; border-top: 1px solid var(--line); color: #566562; font-size: 0.875rem }
h1, h2, .brand { color: var(--deep); font-family: Georgia, serif; font-weight: 600; line-height: 1.15 }
h1 { font-size: clamp(1.75rem, 5vw, 3rem) }
h2 { font-size: 1.25rem }
a { color: var(--river) }
:focus-visible { outline: 2px solid var(--river); outline-offset: 2px }
.quiet { color: #566562 }

header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 24px;
  padding-bottom: 0; border-bottom: 1px solid var(--line) }
.brand { display: flex; align-items: center; gap: 10px; min-height: 44px; font-size: 1.3rem; text-decoration: none }
nav { display: flex; gap: 22px }
nav a { padding-block: 12px; border-bottom: 3px solid transparent; color: inherit; font-weight: 500; text-decoration: none }
nav a[aria-current] { border-color: var(--river) }

.hero { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr)); align-items: center; gap: 28px }
.hero div, .card, form, label { display: grid; gap: 14px; align-content: start }
.hero svg { width: 100%; border-radius: 20px }
.hero .button { justify-self: start }
.cards { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(240px, 100%), 1fr)); gap: 16px }
.card { gap: 8px; padding: 20px; border: 1px solid var(--line); border-radius: 14px; background: #fff }
.narrow { display: grid; gap: 18px; width: 100%; max-width: 460px; margin-inline: auto }
.narrow h1 { font-size: 1.75rem }

details { border-bottom: 1px solid var(--line) }
summary { padding-block: 14px; font-weight: 600; cursor: pointer }
dl { display: grid; grid-template-columns: 1fr auto; gap: 6px 16px }
details dl { padding-bottom: 16px }
dd { font-weight: 600; text-align: end }

.steps { display: flex; gap: 8px; padding: 0; list-style: none; color: #566562; font-size: 0.875rem }
.steps li { flex: 1; padding-top: 6px; border-top: 4px solid var(--river) }
.steps [aria-current] { color: var(--deep); font-weight: 700 }
.steps [aria-current] ~ li { border-color: var(--line) }
label { gap: 4px; font-weight: 600 }
input, select { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid #82918d; border-radius: 10px;
  background: #fff; color: inherit; font: inherit; font-weight: 400 }
.button { display: inline-grid; place-items: center; min-height: 48px; padding: 0 24px; border: 0; border-radius: 24px;
  background: var(--river); color: #fff; font: inherit; font-weight: 600; text-decoration: none; cursor: pointer }
.button:hover { background: var(--deep) }
.button.plain { background: var(--mist); color: var(--deep) }
.note { padding: 12px 14px; border-radius: 10px; background: var(--mist); color: var(--deep); font-size: 0.9375rem }
`;
