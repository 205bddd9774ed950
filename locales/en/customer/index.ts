import { chat } from './chat';
import { cobrowse } from './cobrowse';
import { errors } from './errors';
import { page } from './page';
import { share } from './share';
import { stage } from './stage';

/** The namespaces of the customer's and guest's page. Every language has them all. */
export default {
  chat,
  cobrowse,
  errors,
  page,
  share,
  stage,
};
