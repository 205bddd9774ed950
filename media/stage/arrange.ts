export type Box = { x: number; y: number; width: number; height: number };

/** `aspect` is the picture's width over its height. */
export type Shape = {
  key: string;
  aspect: number;
  rank: 'screen' | 'large' | 'small';
};

/** A picture that there is no room for has no box. */
export type Arrangement = Map<string, Box>;

const GAP = 6;
/** No tile is lower than this, or narrower. */
export const MIN_SIDE = 64;
/** Above this, a small picture would be sent at full size. */
const MAX_SMALL_HEIGHT = 180;
/** Of the stage, what a screen keeps however many people there are. */
const SCREEN_SHARE = 0.68;
const STEP = 4;

const sum = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);

/** An upright picture gets a square when small, so that its name has room. */
const squared = (shapes: Shape[]): Shape[] =>
  shapes.map(shape => ({ ...shape, aspect: Math.max(1, shape.aspect) }));

type Rows = { rows: Shape[][]; height: number };

/** The rows, all of one height, in which these are drawn largest. */
function bestRows(shapes: Shape[], box: Box, most = Infinity): Rows {
  let best: Rows = { rows: [], height: 0 };
  for (let perRow = shapes.length; perRow > 0; perRow -= 1) {
    const rows = Array.from(
      { length: Math.ceil(shapes.length / perRow) },
      (_, index) => shapes.slice(index * perRow, (index + 1) * perRow),
    );
    const height = Math.min(
      most,
      (box.height + GAP) / rows.length - GAP,
      ...rows.map(
        row =>
          (box.width - GAP * (row.length - 1)) /
          sum(row.map(({ aspect }) => aspect)),
      ),
    );
    best = height > best.height ? { rows, height } : best;
  }
  return best;
}

const widthOf = (row: Shape[], height: number): number =>
  sum(row.map(({ aspect }) => aspect * height + GAP)) - GAP;

function extentOf({ rows, height }: Rows): Pick<Box, 'width' | 'height'> {
  return {
    width: Math.max(...rows.map(row => widthOf(row, height))),
    height: rows.length * (height + GAP) - GAP,
  };
}

/** Centres the rows in the box. */
function place(packed: Rows, box: Box): [string, Box][] {
  const { rows, height } = packed;
  const top = box.y + (box.height - extentOf(packed).height) / 2;
  return rows.flatMap((row, line) => {
    let x = box.x + (box.width - widthOf(row, height)) / 2;
    return row.map(({ key, aspect }): [string, Box] => {
      const width = aspect * height;
      x += width + GAP;
      const y = top + line * (height + GAP);
      return [key, { x: x - width - GAP, y, width, height }];
    });
  });
}

type Axis = 'width' | 'height';
const AXES: Axis[] = ['height', 'width'];

/** The first `length` of a box along an axis, and the rest after a gap. */
function split(box: Box, axis: Axis, length: number): [Box, Box] {
  const start = axis === 'width' ? 'x' : 'y';
  return [
    { ...box, [axis]: length },
    {
      ...box,
      [start]: box[start] + length + GAP,
      [axis]: box[axis] - length - GAP,
    },
  ];
}

type Strip = { axis: Axis; large: Rows; small: Rows };

/** The large pictures as large as they can be, with the small ones below or beside them. */
function bestStrip(
  large: Shape[],
  small: Shape[],
  box: Box,
): Strip | undefined {
  const wanted = Math.max(MIN_SIDE, Math.sqrt(box.width * box.height) / 7.5);
  const strips = AXES.flatMap(axis => {
    for (let length = box[axis]; length > MIN_SIDE; length -= STEP) {
      const [first, rest] = split(box, axis, length);
      if (bestRows(small, rest).height >= Math.min(wanted, MAX_SMALL_HEIGHT)) {
        const big = bestRows(large, first);
        // The small ones grow into what the large ones leave.
        const [, left] = split(box, axis, extentOf(big)[axis]);
        const most = Math.max(
          wanted,
          0.5 * big.height * Math.min(1, large[0]!.aspect),
        );
        return [
          {
            axis,
            large: big,
            small: bestRows(small, left, Math.min(most, MAX_SMALL_HEIGHT)),
          },
        ];
      }
    }
    return [];
  });
  return strips.sort((a, b) => b.large.height - a.large.height)[0];
}

function placeStrip({ axis, large, small }: Strip, box: Box): Arrangement {
  const length = extentOf(large)[axis];
  const spare = box[axis] - length - GAP - extentOf(small)[axis];
  const [, centred] = split(box, axis, spare / 2 - GAP);
  const [first, rest] = split(centred, axis, length);
  const [second] = split(rest, axis, extentOf(small)[axis]);
  return new Map([...place(large, first), ...place(small, second)]);
}

/** Between two, the self-view floats in the other's corner where a strip would cost them much. */
function floatingSelf(
  other: Shape,
  self: Shape,
  box: Box,
  strip?: Strip,
): Arrangement | null {
  const alone = bestRows([other], box);
  const height = Math.min(alone.height / 5, MAX_SMALL_HEIGHT);
  const width = self.aspect * height;
  if (height < MIN_SIDE || (strip?.large.height ?? 0) > alone.height * 0.9) {
    return null;
  }
  const picture = extentOf(alone);
  const x = box.x + (box.width + picture.width) / 2 - width - 2 * GAP;
  const y = box.y + (box.height + picture.height) / 2 - height - 2 * GAP;
  return new Map([...place(alone, box), [self.key, { x, y, width, height }]]);
}

function withScreens(screens: Shape[], people: Shape[], box: Box): Arrangement {
  const [first, rest] = AXES.map(axis => {
    const [most] = split(box, axis, box[axis] * SCREEN_SHARE);
    return split(box, axis, extentOf(bestRows(screens, most))[axis]);
  }).sort(
    ([a], [b]) => bestRows(screens, b).height - bestRows(screens, a).height,
  )[0]!;
  return new Map([
    ...place(bestRows(screens, first), first),
    ...arrange(people, rest),
  ]);
}

/**
 * Gives each picture a box that shows all of it. Where there is too little room, the last of the
 * small ones are left out, rather than all being drawn as slivers.
 */
export function arrange(shapes: Shape[], box: Box): Arrangement {
  const ranked = (rank: Shape['rank']): Shape[] =>
    shapes.filter(shape => shape.rank === rank);
  const screens = ranked('screen');
  const small = squared(ranked('small'));
  if (screens.length > 0 && ranked('large').length > 0) {
    return withScreens(screens, [...ranked('large'), ...small], box);
  }
  const large = [...screens, ...ranked('large')];
  if (small.length === 0) {
    return new Map(place(bestRows(large, box), box));
  }
  const strip = bestStrip(large, small, box);
  const floating =
    large.length === 1 &&
    small.length === 1 &&
    screens.length === 0 &&
    floatingSelf(large[0]!, small[0]!, box, strip);
  if (floating) {
    return floating;
  }
  const fewer = [...large, ...small.slice(0, -1)];
  if (screens.length > 0) {
    const least =
      small.length > 1 ? bestRows(screens, box).height * SCREEN_SHARE : 0;
    return strip && strip.large.height > least
      ? placeStrip(strip, box)
      : arrange(fewer, box);
  }
  if (strip && strip.large.height > strip.small.height * 1.25) {
    return placeStrip(strip, box);
  }
  const equal = bestRows([...squared(large), ...small], box);
  return equal.height >= MIN_SIDE
    ? new Map(place(equal, box))
    : arrange(fewer, box);
}
