import type { MediaRoom } from './MediaRoom';
import { stageRoom } from './StageRoom';

export const mediaRoom: MediaRoom = stageRoom;
export { Stage } from './Stage';
export { useMediaState } from './useMediaState';
