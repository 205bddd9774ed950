import i18next from 'i18next';
import { type ComponentProps, render } from 'preact';
import { stage } from '../locales/en/customer/stage';
import { startI18n } from '../locales/i18n';
import { bridgedEngine, post } from './bridge';
import './page.css';
import { Stage } from './stage/Stage';
import { ToolsLayer } from './stage/Tools';

startI18n(i18next, 'en', { stage });

const engine = bridgedEngine(
  layout => draw({ layout }),
  point => draw({ point }),
);

const props: ComponentProps<typeof Stage> = {
  engine,
  tools: overlay => (
    <ToolsLayer
      {...overlay}
      tools={{
        point: spot => post({ type: 'point', spot }),
        askForPhoto: ownerId => post({ type: 'photo', ownerId }),
      }}
    />
  ),
};

function draw(change: Partial<typeof props>): void {
  render(<Stage {...Object.assign(props, change)} />, document.body);
}

// The app cannot see input inside this page, and needs it to bring back its controls.
for (const name of ['click', 'keydown']) {
  document.addEventListener(name, () => post({ type: 'tap' }));
}
