import type { ComponentChildren, JSX } from 'preact';
import { useLayoutEffect } from 'preact/hooks';
import { Stage } from '../../media/stage/Stage';
import { DeviceControls } from '../call/DeviceControls';
import { engine } from '../engine';
import { Title } from '../ui/Title';

type Props = { title: string; text: string; children: ComponentChildren };

/** Opens the devices and leaves them open, so that the call starts without a second prompt. */
export function DeviceCheck({ title, text, children }: Props): JSX.Element {
  useLayoutEffect(() => engine.setPreview(true), []);
  return (
    <>
      <div class="intro">
        <Title text={title} />
        <p class="lead">{text}</p>
      </div>
      <div class="mirror">
        <div class="picture">
          <Stage engine={engine} />
        </div>
        <div class="controls">
          <DeviceControls />
        </div>
      </div>
      <div class="actions">{children}</div>
    </>
  );
}
