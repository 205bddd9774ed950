import { act, fireEvent, screen } from '@testing-library/react-native';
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

const bo = {
  id: 'bo',
  displayName: 'Bo',
  email: 'bo@example.com',
  role: 'supervisor',
  status: 'away',
  active: true,
  skills: [],
};
const pageOf =
  (...items) =>
  () => ({ items, next: null });

async function openAdmin(tab) {
  server.replies['GET /agents'] ??= pageOf(bo);
  await atHome({ role: 'supervisor' });
  await press('Admin');
  await press(tab, 'tab');
}

it('renames a skill and makes it inactive', async () => {
  server.replies['GET /skills'] = pageOf({
    id: 'billing',
    name: 'Billing',
    active: true,
  });
  await openAdmin('Skills');
  await press('Billing');
  await type('Name', 'Invoices');
  await act(async () =>
    fireEvent(screen.getByLabelText('Active'), 'valueChange', false),
  );
  server.replies['GET /skills'] = pageOf({
    id: 'billing',
    name: 'Invoices',
    active: false,
  });
  await press('Save');

  expect(server.sent('PUT /skills/billing')[0].body).toEqual({
    name: 'Invoices',
    active: false,
  });
  await pass();
  expect(button('Invoices')).toHaveTextContent(/Inactive/);
});

it('resets a password after asking, and shows the new one once', async () => {
  server.replies['POST /agents/bo/password'] = () => ({
    agent: bo,
    password: 'abcd-efgh',
  });
  await openAdmin('Agents');
  await press('More for Bo');
  await press('Reset password');
  expect(server.sent('POST /agents/bo/password')).toEqual([]);

  await press('Reset password');
  expect(screen.getByText('abcd-efgh')).toBeOnTheScreen();
  await press('Done');
  expect(screen.queryByText('abcd-efgh')).toBeNull();
});

it('says why the last supervisor cannot be deactivated', async () => {
  server.replies['PUT /agents/bo'] = refusal('last_supervisor');
  await openAdmin('Agents');
  await press('More for Bo');
  await press('Deactivate');
  await press('Deactivate');
  expect(server.sent('PUT /agents/bo')[0].body).toEqual({ active: false });
  expect(screen.getByText(/This is the last supervisor/)).toBeOnTheScreen();
});

it('offers Cancel only until a deactivation has been sent', async () => {
  server.replies['PUT /agents/bo'] = () => new Promise(() => {});
  await openAdmin('Agents');
  await press('More for Bo');
  await press('Deactivate');
  await press('Cancel');
  expect(server.sent('PUT /agents/bo')).toEqual([]);

  await press('More for Bo');
  await press('Deactivate');
  await press('Deactivate');
  expect(button('Cancel')).toBeDisabled();
});

it("sends only what was edited, and says when that meets another supervisor's change", async () => {
  server.replies['PUT /agents/bo'] = refusal('agent_changed');
  await openAdmin('Agents');
  await press('Bo');
  await type('Email', 'bo@clinic.example');
  await press('Save');
  expect(server.sent('PUT /agents/bo')[0].body).toEqual({
    email: 'bo@clinic.example',
    was: bo,
  });
  expect(screen.getByText(/Another supervisor/)).toBeOnTheScreen();
});

it("shows another supervisor's new skill and library item", async () => {
  await openAdmin('Skills');
  server.replies['GET /skills'] = pageOf({
    id: 'lab',
    name: 'Lab',
    active: true,
  });
  await server.emit('queue.counts', { skills: [] });
  await pass();
  expect(button('Lab')).toBeOnTheScreen();

  await press('Content', 'tab');
  server.replies['GET /content'] = pageOf({
    id: 'fees',
    kind: 'link',
    title: 'Fees',
    url: 'https://example.com/fees',
  });
  await pass(6000);
  expect(screen.getByText('Fees')).toBeOnTheScreen();
});

it('follows statuses only while the roster is in sight', async () => {
  await openAdmin('Agents');
  await press('Settings');
  server.requests = [];
  server.replies['GET /agents'] = pageOf({ ...bo, status: 'busy' });
  await server.emit('queue.counts', { skills: [] });
  expect(server.sent('GET /agents')).toEqual([]);

  await press('Admin');
  await pass();
  expect(button('Bo')).toHaveTextContent(/Busy/);
});

it('has a new password repeated, can show it, and keeps the form open when the current password is wrong', async () => {
  server.replies['PUT /agents/me/password'] = refusal('password_wrong');
  await atHome();
  await press('Settings');
  await press(/Change password/);
  await type('Current password', 'not it');
  await type('New password', 'a longer phrase');
  await type('Repeat the new password', 'a longer phrasr');
  await press('Save');
  expect(screen.getByText(/isn't the same as the new/)).toBeOnTheScreen();
  expect(server.sent('PUT /agents/me/password')).toEqual([]);

  const hidden = () => screen.getByDisplayValue('not it').props.secureTextEntry;
  expect(hidden()).toBe(true);
  await act(async () =>
    fireEvent(screen.getByLabelText('Show passwords'), 'valueChange', true),
  );
  expect(hidden()).toBe(false);
  await type('Repeat the new password', 'a longer phrase');
  await press('Save');
  expect(
    screen.getByText("That isn't your current password."),
  ).toBeOnTheScreen();
  expect(screen.getAllByDisplayValue('a longer phrase')).toHaveLength(2);
});

it('offers no password controls where the organisation keeps the passwords', async () => {
  const config = server.replies['GET /auth/config'];
  server.replies['GET /auth/config'] = request => ({
    ...config(request),
    passwords: false,
  });
  await openAdmin('Agents');
  await press('More for Bo');
  expect(button('Deactivate')).toBeOnTheScreen();
  expect(screen.queryByText('Reset password')).toBeNull();

  await press('Relink sign-in');
  await press('Relink sign-in');
  expect(server.sent('DELETE /agents/bo/identity')).toHaveLength(1);
  await press('Settings');
  expect(button('Sign out')).toBeOnTheScreen();
  expect(screen.queryByText('Change password')).toBeNull();
});

it('plays a ringtone when it is chosen, and rings with it from then on', async () => {
  await atHome();
  await press('Settings');
  await press('Pulse', 'radio');
  expect(tablet.sound).toContain('pulse');

  tablet.sound = null;
  await server.ring();
  expect(tablet.sound).toContain('pulse');
});
