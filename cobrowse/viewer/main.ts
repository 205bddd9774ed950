import { framePort, webViewPort } from '../common/port';
import { Viewer } from './viewer';

// The viewer holds nothing but what its parent gave it, so any parent may hear it.
addEventListener(
  'DOMContentLoaded',
  () => new Viewer(window.parent === window ? webViewPort() : framePort('*')),
);
