import { errors } from './errors';
import { page } from './page';
import { stage } from './stage';

/** What it takes to reach a call, and to say how it ended. These load with the page. */
export default { errors, page, stage };
