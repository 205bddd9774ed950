import { callerPanel } from '../caller/CallerPanel';
import { chatPanel } from '../chat/ChatPanel';
import { cobrowsePanel } from '../cobrowse/CobrowsePanel';
import { addParticipantPanel } from '../party/AddParticipantPanel';
import { transferPanel } from '../party/TransferPanel';
import { notesPanel } from '../records/NotesPanel';
import { sharePanel } from '../share/SharePanel';
import type { CallPanel } from './CallPanel';

/** In the order of their buttons. */
export const buttonPanels: readonly CallPanel[] = [
  sharePanel,
  cobrowsePanel,
  addParticipantPanel,
  transferPanel,
  chatPanel,
  notesPanel,
];

/** The side pane's tabs, in order. A tab needs no button of its own. */
export const tabPanels: readonly CallPanel[] = [
  callerPanel,
  notesPanel,
  chatPanel,
];

export const panels = [...new Set([...buttonPanels, ...tabPanels])];
