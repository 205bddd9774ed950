import { chat } from './chat';
import { cobrowse } from './cobrowse';
import { errors } from './errors';
import { hold } from './hold';
import { page } from './page';
import { share } from './share';
import { stage } from './stage';
import { takeaway } from './takeaway';

/** The namespaces of the customer's and guest's page. Every language has them all. */
export default {
  chat,
  cobrowse,
  errors,
  hold,
  page,
  share,
  stage,
  takeaway,
};
