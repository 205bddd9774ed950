import { describe, expect, test } from 'vitest';
import type { Quality } from '../protocol/media';
import { ActiveSpeaker } from './ActiveSpeaker';
import { attribute } from './quality';

describe('the active speaker', () => {
  /** Who is featured after each tick, given Ada's and Ben's loudness in it. */
  function follow(...ticks: [number, number][]) {
    const speaker = new ActiveSpeaker();
    return ticks
      .map(([a, b]) => {
        speaker.tick(new Map(Object.entries({ a, b })));
        return speaker.id;
      })
      .join('');
  }
  const ada: [number, number] = [0.2, 0];
  const ben: [number, number] = [0, 0.2];
  const silence: [number, number] = [0.001, 0.004];

  test('changes after 1.5 s of speech, gaps and all, and stays through silence', () => {
    expect(follow(ada, ben, ben, ben, silence, silence, silence, silence)).toBe(
      'aaabbbbb',
    );
    expect(follow(ben, ben, silence, ben, ben)).toBe('aaaab');
  });

  test('is not moved by a cough, or by talking over someone', () => {
    expect(
      follow(ada, [0, 0.9], ada, ada, [0, 0.9], silence, silence, [0, 0.9]),
    ).toBe('aaaaaaaa');
    expect(follow(...Array(6).fill([0.2, 0.25]))).toBe('aaaaaa');
  });

  test('is shown talking through a gap, and not once silent', () => {
    const speaker = new ActiveSpeaker();
    const talking = [0, 0.2, 0, 0, 0, 0].map(level => {
      speaker.tick(new Map([['a', level]]));
      return speaker.isTalking('a');
    });
    expect(talking).toEqual([false, true, true, true, false, false]);
  });

  test('passes on when the speaker leaves', () => {
    const speaker = new ActiveSpeaker();
    speaker.keepAmong(['a', 'b']);
    speaker.keepAmong(['b']);
    expect(speaker.id).toBe('b');
  });
});

describe('whose link is poor', () => {
  const paths = (...qualities: Quality[]) =>
    qualities.map((quality, id) => ({ id: `${id}`, quality, echoMs: null }));

  test.each([
    [400, 50, 'poor', 'good'],
    [50, 400, 'good', 'poor'],
    [50, 60, 'poor', 'poor'],
    [null, 400, 'poor', 'poor'],
  ])(
    'between two, with echoes of %s and %s ms, is %s here and %s there',
    (ownEchoMs, echoMs, own, theirs) => {
      expect(
        attribute([{ id: 'a', quality: 'poor', echoMs }], ownEchoMs),
      ).toEqual({ own, others: { a: theirs } });
    },
  );

  test('among more, is theirs for one bad path and mine for all', () => {
    expect(attribute(paths('good', 'poor', 'unknown'), null)).toEqual({
      own: 'good',
      others: { 0: 'good', 1: 'poor' },
    });
    expect(attribute(paths('poor', 'poor'), null)).toEqual({
      own: 'poor',
      others: { 0: 'good', 1: 'good' },
    });
  });
});
