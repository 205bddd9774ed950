import { escapeHtml } from '../base/http/html';

export type Page = { title: string; section: string; content: string };
export type Patient = {
  name: string;
  invoice: string;
  address: string;
  paid: boolean;
};

const AMOUNT = '£85.00';
const STEPS = ['Invoice', 'Address', 'Card'];
const SECTIONS = { '/': 'Home', '/prices': 'Prices', '/bill': 'Pay a bill' };

const MARK = `<svg width="32" height="32" viewBox="0 0 32 32" aria-hidden="true">
  <circle cx="16" cy="16" r="16" fill="#0f766e"/>
  <path d="M16 6v10m-5-5h10M6 22q2.5-3 5 0t5 0 5 0 5 0" fill="none" stroke="#fff" stroke-width="2.4" stroke-linecap="round"/>
</svg>`;

const RIVERSIDE = `<svg viewBox="0 0 480 300" role="img" aria-label="The clinic, beside a river">
  <path d="M0 0h480v300H0z" fill="#dcefea"/>
  <circle cx="392" cy="66" r="32" fill="#f6c667"/>
  <path d="M0 170q90-80 210-25t270-15v170H0z" fill="#a7d3c2"/>
  <path d="M0 200q240-30 480 0v100H0z" fill="#7dbba3"/>
  <path d="M130 118h190v92H130z" fill="#fff"/>
  <path d="M116 120l34-42h150l34 42z" fill="#c8664a"/>
  <path d="M148 138h28v28h-28zm126 0h28v28h-28zM148 176h28v20h-28zm126 0h28v20h-28z" fill="#bfe0ee"/>
  <path d="M208 210v-28a17 17 0 0 1 34 0v28z" fill="#134e4a"/>
  <path d="M225 130v22m-11-11h22" stroke="#0f766e" stroke-width="7"/>
  <path d="M70 214v-50m316 50v-40" stroke="#6b4f3a" stroke-width="7"/>
  <circle cx="70" cy="148" r="34" fill="#2f8a6d"/><circle cx="386" cy="162" r="26" fill="#2f8a6d"/>
  <path d="M0 246q120-26 240-4t240-8v66H0z" fill="#4aa3b5"/>
  <path d="M60 270h60m110 8h70m60-14h50" stroke="#dcefea" stroke-width="3" stroke-linecap="round"/>
</svg>`;

/** The script tag is all that the site knows of Video Desk. */
export function layout(
  { title, section, content }: Page,
  desk: string,
  slug: string,
): string {
  const links = Object.entries(SECTIONS).map(
    ([path, name]) =>
      `<a href="${path}"${
        path === section ? ' aria-current="page"' : ''
      }>${name}</a>`,
  );
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Riverside Clinic</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/site.css">
    <script src="${desk}/button.js" data-org="${slug}" async></script>
  </head>
  <body>
    <header>
      <a class="brand" href="/">${MARK} Riverside Clinic</a>
      <nav>${links.join('')}</nav>
    </header>
    <main>${content}</main>
    <footer>A made-up clinic, for trying Video Desk. Nothing here is charged.</footer>
  </body>
</html>`;
}

export const home: Page = {
  title: 'Home',
  section: '/',
  content: `<section class="hero">
      <div>
        <h1>Care close to home, and on your screen</h1>
        <p class="quiet">Stuck on a form, or unsure of a bill? Start a video call, and we will go through it with you.</p>
        <a class="button" href="/bill">Pay your bill</a>
      </div>
      ${RIVERSIDE}
    </section>
    <section class="cards">
      <div class="card"><h2>Family doctors</h2><p class="quiet">Same-week appointments with a doctor who knows you.</p></div>
      <div class="card"><h2>Physiotherapy</h2><p class="quiet">A plan for your recovery, at the clinic or at home.</p></div>
      <div class="card"><h2>Opening hours</h2><p class="quiet">Weekdays from 8 to 6, and Saturdays from 9 to 1.</p></div>
    </section>`,
};

const PRICES = {
  Appointments: { 'First visit': AMOUNT, 'Follow-up': '£55.00' },
  Physiotherapy: { Assessment: '£70.00', 'Six sessions': '£270.00' },
  'Tests and vaccines': { 'Blood test': '£40.00', 'Flu vaccine': '£18.00' },
};

function facts(rows: Record<string, string>): string {
  const items = Object.entries(rows).map(
    ([name, value]) => `<dt>${name}</dt><dd>${escapeHtml(value)}</dd>`,
  );
  return `<dl>${items.join('')}</dl>`;
}

function narrow(title: string, content: string, section = '/bill'): Page {
  return {
    title,
    section,
    content: `<div class="narrow"><h1>${title}</h1>${content}</div>`,
  };
}

export const prices = narrow(
  'Prices',
  `<div>${Object.entries(PRICES)
    .map(
      ([name, rows]) =>
        `<details><summary>${name}</summary>${facts(rows)}</details>`,
    )
    .join('')}</div>`,
  '/prices',
);

export const missing = narrow(
  'There is no such page',
  '<a class="button" href="/">Go to the home page</a>',
  '',
);

export const signIn = narrow(
  'Sign in',
  `<p class="note">Any name and password will do.</p>
  <form method="post" action="/sign-in">
    <label>Name <input name="name" autocomplete="off" maxlength="80" required></label>
    <label>Password <input name="password" type="password" autocomplete="off" required></label>
    <button class="button">Sign in</button>
  </form>`,
);

function step(
  number: number,
  title: string,
  { name }: Patient,
  fields: string,
): Page {
  const steps = STEPS.map(
    (label, index) =>
      `<li${index === number ? ' aria-current="step"' : ''}>${label}</li>`,
  );
  return narrow(
    title,
    `<ol class="steps">${steps.join('')}</ol>
    <form method="post">${fields}</form>
    <p class="quiet">Signed in as ${escapeHtml(name)}</p>`,
  );
}

export const invoiceStep = (patient: Patient): Page =>
  step(
    0,
    'Which bill is it?',
    patient,
    `<label>Invoice number
      <input name="invoice" value="${escapeHtml(patient.invoice)}"
        placeholder="RC-1042" maxlength="20" required></label>
    <button class="button">Next</button>`,
  );

export const addressStep = (patient: Patient): Page =>
  step(
    1,
    'Where should the receipt go?',
    patient,
    `<label>Address
      <input name="address" value="${escapeHtml(patient.address)}"
        maxlength="120" required></label>
    <button class="button">Next</button>`,
  );

const summary = ({ invoice, address }: Patient): string =>
  `<div class="card">${facts({
    Invoice: invoice,
    'Receipt to': address,
    Amount: AMOUNT,
  })}</div>`;

export const cardStep = (patient: Patient): Page =>
  step(
    2,
    'Pay by card',
    patient,
    `${summary(patient)}
    <label>Card number (make one up)
      <input name="card" autocomplete="cc-number" inputmode="numeric" required></label>
    <label>Your password, to confirm
      <input name="password" type="password" autocomplete="off" required></label>
    <button class="button">Pay ${AMOUNT}</button>`,
  );

export const receipt = (patient: Patient): Page =>
  narrow(
    'Thank you, that is paid',
    `${summary(patient)}
    <form method="post" action="/sign-out"><button class="button plain">Sign out</button></form>`,
  );
