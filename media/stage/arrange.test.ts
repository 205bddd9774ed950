import { describe, expect, test } from 'vitest';
import { arrange, type Box, MIN_SIDE, type Shape } from './arrange';

const [WIDE, UPRIGHT] = [16 / 9, 9 / 16];

/** The room that the stage gets on each device, alone and beside something shared. */
const stages = {
  tablet: [1164, 660],
  'tablet, upright': [804, 1020],
  'tablet, beside the pane': [796, 660],
  'tablet, beside a document': [360, 660],
  'tablet, above the pane': [360, 258],
  'tablet, beside both': [200, 660],
  'tablet, upright, above both': [804, 176],
  phone: [390, 640],
  'phone, on its side': [780, 290],
  'phone, above the chat': [390, 228],
  'phone, above the chat and keyboard': [390, 112],
};

const overlap = (a: Box, b: Box) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.01 &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0.01;

function* calls(): Generator<Shape[]> {
  for (let people = 2; people <= 6; people += 1) {
    for (let uprights = 0; uprights < 2 ** people; uprights += 7) {
      for (const [screens, large] of [
        [0, 1],
        [0, 2],
        [1, 0],
        [1, 1],
        [1, 2],
      ]) {
        yield [
          ...Array(screens).fill({
            key: 'screen',
            aspect: 1.6,
            rank: 'screen',
          }),
          ...Array.from({ length: people }, (_, index) => ({
            key: `${index}`,
            aspect: Math.floor(uprights / 2 ** index) % 2 ? UPRIGHT : WIDE,
            rank: index < large ? 'large' : 'small',
          })),
        ];
      }
    }
  }
}

describe.each(Object.entries(stages))('%s', (_name, [width, height]) => {
  const stage = { x: 0, y: 0, width, height };

  test('draws the screen and the large pictures, no sliver, and nothing over another or outside', () => {
    for (const shapes of calls()) {
      const arranged = arrange(shapes, stage);
      const boxes = [...arranged.values()];
      const about = JSON.stringify(shapes);
      for (const { key, rank } of shapes) {
        const box = arranged.get(key);
        expect(rank === 'small' || box !== undefined, about).toBe(true);
        if (box) {
          const { x, y } = box;
          const room = [x, y, width - x - box.width, height - y - box.height];
          expect(Math.min(...room), about).toBeGreaterThan(-0.01);
          const least = rank === 'small' ? MIN_SIDE - 0.01 : 0;
          expect(Math.min(box.width, box.height), about).toBeGreaterThan(least);
          // Only the self-view of a call between two may float.
          const covered = boxes.filter(other => overlap(box, other)).length;
          expect(covered, about).toBeLessThanOrEqual(
            shapes.length === 2 ? 2 : 1,
          );
        }
      }
    }
  });

  test('has room for six people, or above a keyboard for three', () => {
    const six = Array.from(
      { length: 6 },
      (_, index): Shape => ({
        key: `${index}`,
        aspect: WIDE,
        rank: index === 0 ? 'large' : 'small',
      }),
    );
    expect(arrange(six, stage).size).toBe(height > 150 ? 6 : 3);
  });
});

test('two pinned people are equally large, and a screen is larger still', () => {
  const stage = { x: 0, y: 0, width: 1164, height: 660 };
  const people = (['large', 'large', 'small', 'small'] as const).map(
    (rank, index) => ({ key: `${index}`, aspect: WIDE, rank }),
  );
  const heights = (shapes: Shape[]) =>
    [...arrange(shapes, stage).values()].map(({ height }) => height);

  const [first, second, third] = heights(people);
  expect(first).toBe(second);
  expect(first).toBeGreaterThan(third * 1.5);

  const screen = { key: 'screen', aspect: WIDE, rank: 'screen' } as const;
  const [shared, pinned] = heights([screen, ...people]);
  expect(shared).toBeGreaterThan(stage.height * 0.6);
  expect(pinned).toBeGreaterThan(150);
});

test.each([
  [1164, 600],
  [804, 472],
])(
  'a floating self-view lies wholly on the other picture, in a stage of %i by %i',
  (width, height) => {
    const [other, self] = arrange(
      [
        { key: 'other', aspect: WIDE, rank: 'large' },
        { key: 'self', aspect: WIDE, rank: 'small' },
      ],
      { x: 0, y: 0, width, height },
    ).values();
    expect(other.x + other.width - self.x - self.width).toBeCloseTo(12);
    expect(other.y + other.height - self.y - self.height).toBeCloseTo(12);
  },
);
