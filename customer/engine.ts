import { MediaEngine } from '../media/MediaEngine';

/** The page's one camera, microphone and set of peers. */
export const engine = new MediaEngine();
