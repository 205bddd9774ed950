import { PICKABLE_FILES } from '../../../protocol/content';
import type { PickFile, SaveFile } from './types';

export const pickFile: PickFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = PICKABLE_FILES;
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { name: file.name, size: file.size, part: file } : null);
    };
    // Safari may collect an input outside the document before it reports the choice.
    document.body.append(input);
    input.click();
  });

export const saveFile: SaveFile = async (href, download) =>
  Object.assign(document.createElement('a'), { href, download }).click();
