import '../src/i18n';
import {
  BLANK_LINK,
  linkDraftSchema,
  linkFrom,
} from '../src/components/links/linkDraft';
import { validateWith } from '../src/utils/validate';

const now = new Date(2027, 5, 1, 9).getTime();
const draft = { ...BLANK_LINK, name: 'Cy', reference: '7', day: '2027-06-01' };
const faultsOf = validateWith(linkDraftSchema(() => now));

test.each([
  '14:30',
  '14.30',
  '1430',
  '14h30',
  '14:30 h',
  '2:30 PM',
  '١٤:٣٠',
  '１４：３０',
])("an appointment's time may be typed as %s", time => {
  expect(faultsOf({ ...draft, time })).toEqual({});
  expect(linkFrom({ ...draft, time }, now).startsAt).toBe(
    new Date(2027, 5, 1, 14, 30).getTime(),
  );
});

test.each(['', '24:00', '25:00', '14:60', '14:30 pm', '8:59'])(
  '"%s" is refused at nine in the morning',
  time => {
    expect(Object.keys(faultsOf({ ...draft, time }))).toEqual(['time']);
  },
);

test('no detail is dropped without a word', () => {
  const typed = { ...draft, time: '10', details: 'Seen: 9:15\n\nPlan:Gold' };
  expect(linkFrom(typed, now).customer.details).toEqual({
    Seen: '9:15',
    Plan: 'Gold',
  });
  expect(Object.keys(faultsOf({ ...typed, details: 'A: 1\nA: 2' }))).toEqual([
    'details',
  ]);
});
