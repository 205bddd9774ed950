import { cobrowse } from '../customer/cobrowse';
import { errors } from '../errors';
import { call } from './call';
import { chat } from './chat';
import { common } from './common';
import { desk } from './desk';
import { directory } from './directory';
import { hold } from './hold';
import { organisation } from './organisation';
import { party } from './party';
import { records } from './records';
import { share } from './share';
import { stage } from './stage';

/** The agent app's namespaces. */
export const agentStrings = {
  call,
  chat,
  cobrowse,
  common,
  desk,
  directory,
  errors,
  hold,
  organisation,
  party,
  records,
  share,
  stage,
};
