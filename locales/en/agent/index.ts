import { cobrowse } from '../customer/cobrowse';
import { errors } from '../errors';
import { call } from './call';
import { caller } from './caller';
import { chat } from './chat';
import { common } from './common';
import { desk } from './desk';
import { directory } from './directory';
import { followUps } from './followUps';
import { hold } from './hold';
import { links } from './links';
import { organisation } from './organisation';
import { party } from './party';
import { privacy } from './privacy';
import { records } from './records';
import { reports } from './reports';
import { share } from './share';
import { stage } from './stage';
import { supervision } from './supervision';

/** The agent app's namespaces. */
export const agentStrings = {
  call,
  caller,
  chat,
  cobrowse,
  common,
  desk,
  directory,
  errors,
  hold,
  links,
  organisation,
  party,
  followUps,
  privacy,
  records,
  reports,
  share,
  stage,
  supervision,
};
