import { desk } from './001-desk';
import { auth } from './002-auth';
import { directory } from './003-directory';
import { content } from './004-content';
import { cobrowse } from './005-cobrowse';
import { lighterOffers } from './006-lighter-offers';
import { exclusiveIndexes } from './007-exclusive-indexes';
import { saltedAddresses } from './008-salted-addresses';
import { livePage } from './009-live-page';
import { fileParts } from './010-file-parts';
import { skillOrder } from './011-skill-order';
import { callModel } from './012-call-model';
import { hold } from './013-hold';
import { knownCallers } from './014-known-callers';
import { pageScroll } from './015-page-scroll';
import { hoursAndStory } from './016-hours-and-story';
import { helpAndRejoining } from './017-help-and-rejoining';
import { followUps } from './018-follow-ups';
import { supervisingSeats } from './019-supervising-seats';
import { audit } from './020-audit';
import { recordSearch } from './021-record-search';
import { reports } from './022-reports';
import { webhooks } from './023-webhooks';
import { people } from './024-people';
import { storedBytes } from './025-stored-bytes';
import { latestFollowUps } from './026-latest-follow-ups';

// A released migration is never edited: add the next one.
export const migrations = {
  '001-desk': desk,
  '002-auth': auth,
  '003-directory': directory,
  '004-content': content,
  '005-cobrowse': cobrowse,
  '006-lighter-offers': lighterOffers,
  '007-exclusive-indexes': exclusiveIndexes,
  '008-salted-addresses': saltedAddresses,
  '009-live-page': livePage,
  '010-file-parts': fileParts,
  '011-skill-order': skillOrder,
  '012-call-model': callModel,
  '013-hold': hold,
  '014-known-callers': knownCallers,
  '015-page-scroll': pageScroll,
  '016-hours-and-story': hoursAndStory,
  '017-help-and-rejoining': helpAndRejoining,
  '018-follow-ups': followUps,
  '019-supervising-seats': supervisingSeats,
  '020-audit': audit,
  '021-record-search': recordSearch,
  '022-reports': reports,
  '023-webhooks': webhooks,
  '024-people': people,
  '025-stored-bytes': storedBytes,
  '026-latest-follow-ups': latestFollowUps,
};
