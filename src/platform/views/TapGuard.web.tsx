import { ignoreStrayClicks } from '../../../client/strayClicks.web';

ignoreStrayClicks();

export { Fragment as TapGuard } from 'react';
