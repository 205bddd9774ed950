import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  atHome,
  button,
  pass,
  press,
  refusal,
  server,
  tablet,
  type,
} from './support/desk';

const pat = {
  id: 'pat',
  kind: 'partner',
  name: 'Pat Lee',
  organisation: null,
  callAddress: '+442079460958',
  email: null,
  notes: null,
};

async function openContacts() {
  server.replies['GET /contacts'] ??= () => ({ items: [pat], next: null });
  await atHome();
  await press('Contacts', 'tab');
}

it('loads the next page at the end of the list, and searches once typing pauses', async () => {
  server.replies['GET /contacts'] = ({ params }) =>
    params.cursor
      ? { items: [{ ...pat, id: 'zoe', name: 'Zoë Moss' }], next: null }
      : { items: [pat], next: 'page-2' };
  await openContacts();
  await act(async () =>
    fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1), 'endReached'),
  );
  await pass();
  expect(button(/Zoë Moss/)).toBeOnTheScreen();

  server.requests = [];
  for (const text of ['p', 'pa', 'pat ']) {
    await type('Search contacts', text);
  }
  await pass(200);
  expect(server.sent('GET /contacts').map(({ params }) => params)).toEqual([
    { q: 'pat' },
  ]);
});

it("shows the server's rules beside each field, and sends nothing until they hold", async () => {
  await openContacts();
  await press('Add contact');
  await type('Phone or call address', '020 7946 0958');
  await type('Email', 'pat@');
  await press('Save');

  for (const fault of [
    /Enter a name/,
    /Add the country code/,
    /Enter an email address/,
  ]) {
    expect(screen.getByText(fault)).toBeOnTheScreen();
  }
  expect(server.sent('POST /contacts')).toEqual([]);
});

it('keeps an edit through a failed save and a call, and asks before discarding it', async () => {
  server.replies['PUT /contacts/pat'] = refusal('internal');
  await openContacts();
  await press(/Pat Lee/);
  await press('Edit');
  await type('Name', 'Pat Moss');
  await press('Save');
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();

  await server.connectCall();
  await server.endCall();
  await press('Back');
  expect(screen.getByDisplayValue('Pat Moss')).toBeOnTheScreen();

  await press('Back');
  await press('Discard');
  expect(screen.queryByDisplayValue('Pat Moss')).toBeNull();
});

it('does not dial while the camera is denied', async () => {
  await openContacts();
  tablet.permissions.camera = 'denied';
  await press(/Pat Lee/);
  await press('Call');
  expect(server.sent('POST /calls/outbound')).toEqual([]);
  expect(button('Open Settings')).toBeOnTheScreen();
});
