/** The headings of the calls' CSV, in the order of its columns. */
export const spreadsheet = {
  time: 'Time',
  direction: 'Direction',
  result: 'Result',
  name: 'Name',
  reference: 'Reference',
  skill: 'Skill',
  agent: 'Agent',
  waitSec: 'Wait (s)',
  talkSec: 'Talk (s)',
  holdSec: 'Hold (s)',
  wrapUpSec: 'Wrap-up (s)',
  transfers: 'Transfers',
  outcome: 'Outcome',
  rating: 'Rating',
  requestId: 'Request',
  sessionId: 'Session',
};
