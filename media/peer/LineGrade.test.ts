import { expect, test } from 'vitest';
import { LineGrade } from './LineGrade';
import { PathMeter } from './PathMeter';

/** The grade after each tick's counts of speech packets: [never arrived, asked for again] of 25. */
function gradeAfter(ticks: number[][]) {
  const [meter, grade] = [new PathMeter(), new LineGrade()];
  const stats = {
    type: 'inbound-rtp',
    kind: 'audio',
    packetsReceived: 0,
    packetsLost: 0,
    nackCount: 0,
  };
  for (const [lost, asked] of ticks) {
    stats.packetsReceived += 25 - lost;
    stats.packetsLost += lost;
    stats.nackCount += asked;
    meter.add(new Map([['', stats]]));
    grade.tick(meter.lastingLoss);
  }
  return grade;
}

const times = (count: number, lost: number, asked = 0) =>
  Array(count).fill([lost, asked]);

test.each([
  ['no loss', times(20, 0), 'clean'],
  ['one outage', [...times(5, 0), [25, 0], ...times(3, 0)], 'clean'],
  ['4% loss', times(20, 1), 'lossy'],
  ['12% loss', times(5, 3), 'bad'],
  ['loss that resending hides', times(80, 0, 3), 'bad'],
  ['10 s after loss', [...times(10, 3), ...times(20, 0)], 'bad'],
  ['30 s after loss', [...times(10, 3), ...times(60, 0)], 'clean'],
])('the line after %s', (_name, ticks, line) => {
  expect(gradeAfter(ticks).line).toBe(line);
});

test('speech waits only on a bad line, and only where a second try can arrive in time', () => {
  const bad = gradeAfter(times(10, 3));
  expect([20, 200, 400].map(ms => bad.waitMs(ms))).toEqual([220, 280, null]);
  expect(gradeAfter(times(20, 1)).waitMs(20)).toBeNull();
});
