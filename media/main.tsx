import i18next from 'i18next';
import { render } from 'preact';
import { stage } from '../locales/en/customer/stage';
import { startI18n } from '../locales/i18n';
import type { StageLayout } from '../protocol/media';
import { bridgedEngine, post } from './bridge';
import './page.css';
import { Stage } from './stage/Stage';

startI18n(i18next, 'en', { stage });

const engine = bridgedEngine(draw);

function draw(layout: StageLayout): void {
  render(<Stage engine={engine} layout={layout} />, document.body);
}

// The app cannot see input inside this page, and needs it to bring back its controls.
for (const name of ['click', 'keydown']) {
  document.addEventListener(name, () => post({ type: 'tap' }));
}
