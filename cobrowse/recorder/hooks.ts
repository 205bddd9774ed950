// What a page does that no event or observer reports.
import type { Notice } from '../../protocol/cobrowse/mirror';
import { shadowRoots, targetOf } from '../common/dom';

type View = Window & typeof globalThis;

/** Set by the recording that is under way. */
export const hooks: {
  notice?: (notice: Notice) => void;
  changed?: (node: Node) => void;
  /** True while the page checks a form without showing the browser's message. */
  isChecking: boolean;
} = { isChecking: false };

const FILE_LINK = /\.(pdf|zip|csv|docx?|xlsx?|pptx?|ics)$/i;
const hooked = new WeakSet<object>();

/** Runs `wrapper` in place of a method, giving it the original call. */
function around<Self>(
  owner: Self,
  name: keyof Self,
  wrapper: (call: () => unknown, self: Self) => unknown,
): void {
  owner[name] = new Proxy(owner[name] as object, {
    apply: (method, self, args) =>
      wrapper(() => Reflect.apply(method as () => unknown, self, args), self),
  }) as Self[keyof Self];
}

function noticeOfClick(element: Element | undefined): void {
  const link = element?.closest<HTMLAnchorElement>('a[href]');
  if (element?.matches('input[type=file i]')) {
    hooks.notice?.('file_picker');
  } else if (
    link?.hasAttribute('download') ||
    FILE_LINK.test(link?.pathname ?? '')
  ) {
    hooks.notice?.('download');
  }
}

/** As early as can be, since a closed shadow root is seen only as it is made. */
export function hookInto(view: View): void {
  if (hooked.has(view.Element)) {
    return;
  }
  hooked.add(view.Element);
  around(view.Element.prototype, 'attachShadow', (call, element) => {
    const root = call() as ShadowRoot;
    shadowRoots.set(element, root);
    hooks.changed?.(element);
    return root;
  });
  for (const dialog of ['alert', 'confirm', 'prompt', 'print'] as const) {
    around(view, dialog, call => {
      hooks.notice?.('dialog');
      const answer = call();
      hooks.notice?.('dialog_closed');
      return answer;
    });
  }
  for (const { prototype } of [
    view.HTMLFormElement,
    view.HTMLInputElement,
    view.HTMLSelectElement,
    view.HTMLTextAreaElement,
  ]) {
    around(prototype, 'checkValidity', call => {
      hooks.isChecking = true;
      const isValid = call();
      hooks.isChecking = false;
      return isValid;
    });
  }
  view.addEventListener('click', event => noticeOfClick(targetOf(event)), true);
  // Scripts click links and inputs that are in no document, where no listener hears.
  around(view.HTMLElement.prototype, 'click', (call, element) => {
    if (!element.isConnected) {
      noticeOfClick(element);
    }
    return call();
  });
}

/** A browser throws a WebGL picture away once it is shown, unless it is asked to keep it. */
export function keepDrawings(): void {
  const { prototype } = HTMLCanvasElement;
  prototype.getContext = new Proxy(prototype.getContext, {
    apply: (method, canvas, [kind, options]) =>
      Reflect.apply(method, canvas, [
        kind,
        { ...options, preserveDrawingBuffer: true },
      ]),
  });
}
