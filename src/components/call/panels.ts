import { chatPanel } from '../chat/ChatPanel';
import { cobrowsePanel } from '../cobrowse/CobrowsePanel';
import { addParticipantPanel } from '../party/AddParticipantPanel';
import { transferPanel } from '../party/TransferPanel';
import { notesPanel } from '../records/NotesPanel';
import { sharePanel } from '../share/SharePanel';
import type { CallPanel } from './CallPanel';

/** In the order of their buttons. */
export const panels: readonly CallPanel[] = [
  sharePanel,
  cobrowsePanel,
  addParticipantPanel,
  transferPanel,
  chatPanel,
  notesPanel,
];
