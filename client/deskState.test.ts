import { expect, test } from 'vitest';
import { applyStateEvent, emptyDeskState } from './deskState';

const orders = items =>
  items.length === 0
    ? [[]]
    : items.flatMap(item =>
        orders(items.filter(other => other !== item)).map(rest => [
          item,
          ...rest,
        ]),
      );

// Events from different nodes can overtake each other.
test.each([
  {
    part: 'offer',
    begin: id => ['offer', { id }],
    end: id => ['offer.withdrawn', { id }],
  },
  {
    part: 'seat',
    begin: id => ['session.update', { seat: { session: { id } } }],
    end: sessionId => ['session.left', { sessionId }],
  },
])(
  'no order of arrival leaves an ended $part behind',
  ({ part, begin, end }) => {
    const events = [begin('a'), end('a'), begin('b'), end('b')].map(
      ([name, data]: any, index) => ({
        name,
        data: { ...data, rev: index + 1 },
      }),
    );
    for (const order of orders(events)) {
      expect(order.reduce(applyStateEvent, emptyDeskState)[part]).toBeNull();
    }
  },
);
