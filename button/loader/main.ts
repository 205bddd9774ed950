import { PAGE_ARRIVED } from '../contract';
import { addRecorder } from '../recorder';
import { showButton } from './button';
import { reloadFramedEntries } from './history';

const script = document.currentScript as HTMLScriptElement;
const desk = new URL(script.src).origin;

function start(): void {
  if (window === top) {
    reloadFramedEntries();
    showButton(desk, script.dataset);
  } else if (frameElement) {
    // Under a call, which can show the page from now on.
    frameElement.dispatchEvent(new Event(PAGE_ARRIVED));
  } else if (!document.querySelector(`script[src^="${desk}/cobrowse/"]`)) {
    // In another site's frame, as when it is co-browsed. The recorder answers to the desk alone.
    addRecorder(document, desk);
  }
}

// Sites that swap their body on each link run the tag again.
if (!('videoDeskLoaded' in window)) {
  Object.assign(window, { videoDeskLoaded: true });
  start();
}
