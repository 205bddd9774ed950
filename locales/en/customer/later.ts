import { chat } from './chat';
import { cobrowse } from './cobrowse';
import { hold } from './hold';
import { pageExtras } from './pageExtras';
import { panelErrors } from './panelErrors';
import { share } from './share';
import { takeaway } from './takeaway';

/** These load with the first script that asks for them, through `withStrings`. */
export default {
  chat,
  cobrowse,
  errors: panelErrors,
  hold,
  page: pageExtras,
  share,
  takeaway,
};
