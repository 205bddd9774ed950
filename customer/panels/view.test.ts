import { expect, test } from 'vitest';
import { reduceView, START, type ViewChange } from './view';

const [chat, share, cobrowse] = [
  { id: 'chat', size: 'narrow' },
  { id: 'share', size: 'wide' },
  { id: 'cobrowse', size: 'wide' },
] as any[];
const after = (...changes: ViewChange[]) => changes.reduce(reduceView, START);
const inChat: ViewChange = { type: 'chosen', panel: chat };
const typing: ViewChange[] = [inChat, { type: 'typing', on: true }];
const shown: ViewChange = { type: 'shown', panel: share };
const leavesChat: ViewChange = { type: 'hidden', panel: chat };

test('what is shown replaces an idle chat, and waits behind one with unsent text', () => {
  expect(after(inChat, shown).open).toBe(share);
  expect(after(...typing, shown)).toMatchObject({
    open: chat,
    behind: share,
    missed: true,
  });
  expect(after(...typing, shown, leavesChat)).toMatchObject({
    open: share,
    missed: false,
  });
  expect(after(...typing, leavesChat, shown).open).toBe(share);
});

test('closing the chat goes back to the shared thing, unless that has ended', () => {
  expect(after(shown, inChat, leavesChat).open).toBe(share);
  expect(
    after(shown, inChat, { type: 'hidden', panel: share }, leavesChat).open,
  ).toBeNull();
  expect(
    after(
      shown,
      { type: 'chosen', panel: cobrowse },
      { type: 'hidden', panel: cobrowse },
    ).open,
  ).toBeNull();
});

test('a screen takes the room of a shared thing, and leaves the chat', () => {
  const screen: ViewChange = { type: 'screenLeads', on: true };
  expect(after(shown, screen).open).toBeNull();
  expect(after(inChat, screen).open).toBe(chat);
});
