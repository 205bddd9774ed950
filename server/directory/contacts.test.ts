import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type TestAgent, TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => {
  server = await TestServer.start();
});
afterAll(() => server.stop());

const pat = {
  kind: 'associate',
  name: 'Pat Lee',
  callAddress: '+44 20 7946 0958',
};
const add = (agent: TestAgent, fields = {}) =>
  agent.must('POST', '/contacts', { ...pat, ...fields });
const names = ({ items }: { items: { name: string }[] }) =>
  items.map(({ name }) => name);

it('from empty, a contact is added, called, edited and deleted', async () => {
  const ada = await server.availableAgent('Ada');
  expect(await ada.must('GET', '/contacts')).toEqual({ items: [], next: null });

  const contact = await add(ada, { organisation: ' ', email: '' });
  expect(contact).toEqual({
    id: expect.any(String),
    ownerAgentId: ada.id,
    kind: 'associate',
    name: 'Pat Lee',
    organisation: null,
    callAddress: '+442079460958',
    email: null,
    notes: null,
    createdAt: server.clock.now(),
  });
  const session = await server.act(ada, 'POST', '/calls/outbound', {
    contactId: contact.id,
  });
  expect(session).toMatchObject({
    direction: 'outbound',
    partyName: 'Pat Lee',
  });

  const path = `/contacts/${contact.id}`;
  await ada.must('PUT', path, {
    ...pat,
    name: 'Pat Moss',
    notes: 'Line one\nLine two',
  });
  expect(await ada.must('GET', path)).toMatchObject({
    name: 'Pat Moss',
    notes: 'Line one\nLine two',
  });
  expect(names(await ada.must('GET', '/contacts?q=moss'))).toEqual([
    'Pat Moss',
  ]);
  expect(names(await ada.must('GET', '/contacts?q=lee'))).toEqual([]);

  await ada.must('DELETE', path);
  expect(names(await ada.must('GET', '/contacts'))).toEqual([]);
});

it("keeps an agent's contacts from everyone else, supervisors too", async () => {
  const ada = await server.addAgent('Ada');
  const sam = await server.addAgent('Sam', { role: 'supervisor' });
  const customer = await server.caller('Carmen');
  const contact = await add(ada);
  const path = `/contacts/${contact.id}`;

  expect(names(await sam.must('GET', '/contacts?q=pat'))).toEqual([]);
  expect((await sam.http('GET', path)).status).toBe(404);
  expect((await sam.http('PUT', path, { ...pat, name: 'Taken' })).status).toBe(
    404,
  );
  expect((await sam.http('DELETE', path)).status).toBe(404);
  expect((await customer.http('GET', '/contacts')).status).toBe(403);
  expect(await ada.must('GET', path)).toEqual(contact);
});

it.each([
  [{ name: ' \u200b' }, 'name_blank'],
  [{ callAddress: undefined }, 'address_blank'],
  [{ callAddress: '020 7946 0958' }, 'number_needs_country'],
  [{ email: 'pat@' }, 'email_invalid'],
  [{ organisation: 'x'.repeat(101) }, 'name_too_long'],
  [{ notes: 'a\0b' }, 'text_unstorable'],
  [{ kind: 'friend' }, 'invalid_input'],
])('refuses %j as %s', async (fields, code) => {
  const ada = await server.addAgent('Ada');
  expect(
    await ada.http('POST', '/contacts', { ...pat, ...fields }),
  ).toMatchObject({ status: 400, body: { code } });
});

it('pages by name, whatever the case or accent, with no contact missed or repeated', async () => {
  const ada = await server.addAgent('Ada');
  const longest = '한'.repeat(100);
  for (const [index, name] of [
    'zoe',
    longest,
    'Émile',
    'Bo',
    'Bo',
    'Bo',
    'adam',
    longest,
    'Fay',
  ].entries()) {
    await add(ada, { name, notes: `Number ${index}` });
  }
  const seen = [];
  for (let cursor = ''; cursor !== null; ) {
    const page = await ada.must('GET', `/contacts?limit=2&cursor=${cursor}`);
    seen.push(...names(page));
    cursor = page.next;
  }
  expect(seen).toEqual([
    'adam',
    'Bo',
    'Bo',
    'Bo',
    'Émile',
    'Fay',
    'zoe',
    longest,
    longest,
  ]);
  expect((await ada.http('GET', '/contacts?cursor=nonsense')).body.code).toBe(
    'invalid_cursor',
  );
});

it('stores a contact whose every field is at its limit, in a script of wide letters', async () => {
  const ada = await server.addAgent('Ada');
  const letters = (from: number, length: number) =>
    String.fromCodePoint(
      ...Array.from({ length }, (_, n) => 0xac00 + ((from + n * 977) % 11_000)),
    );
  const fields = {
    name: letters(1, 100),
    organisation: letters(2, 100),
    callAddress: `${letters(3, 242)}@example.com`,
    email: `${letters(4, 242)}@example.com`,
    notes: letters(5, 4000),
  };
  expect(await add(ada, fields)).toMatchObject(fields);
});

describe('search', () => {
  const searches = {
    'José Muñoz': ['jose', 'MUÑOZ', 'munoz  jos', 'Jose\u0301', 'ｊｏｓｅ'],
    'Renee Dubois': ['Renée'],
    'Anne-Marie O’Brien': ["o'brien", 'obrien', 'anne marie', 'Anne-Marie'],
    'Søren Łukasz Straße': ['soren', 'lukasz', 'STRASSE', 'STRAẞE'],
    'İpek Işık': ['ipek', 'ISIK', 'ışık'],
    'Đặng Nguyễn': ['dang nguyen'],
    'Οδυσσέας Παππάς': ['ΟΔΥΣ', 'παππας', 'ΠΑΠΠΆΣ'],
    'Пётр Чайковский': ['петр', 'ЧАЙК'],
    'مُحَمَّد أحمد': ['محمد', 'احمد', 'محـمد'],
    שָׂרָה: ['שרה'],
    कुमार: ['कुमा'],
    कमार: ['कमा'],
    '山田 タロウ': ['山田', 'たろう', 'ﾀﾛｳ'],
    김민준: ['민준'],
    'Pat Lee': [
      'acme',
      'pat.lee@work.example',
      '+44 20 7946 0958',
      '+44 (0)20 7946',
      '0044 20 7946',
      '(020) 7946-0958',
      '0958',
      '٧٩٤٦',
    ],
  };
  let ada: TestAgent;
  const find = async (q: string) =>
    names(await ada.must('GET', `/contacts?q=${encodeURIComponent(q)}`));

  beforeAll(async () => {
    ada = await server.addAgent('Ada');
    for (const name of Object.keys(searches)) {
      await add(
        ada,
        name === pat.name
          ? { organisation: 'ACME Ltd', email: 'Pat.Lee@work.example' }
          : { name, callAddress: '+1 415 555 0132' },
      );
    }
  });

  it.each(Object.entries(searches))('finds %s alone', async (name, queries) => {
    for (const q of queries) {
      expect(await find(q), q).toEqual([name.normalize('NFC')]);
    }
  });

  it('gives no meaning to wildcards, quotes or control characters', async () => {
    expect(await find("zz%' or 1=1 --")).toEqual([]);
    expect(await find('d_bois\\\0')).toEqual(await find('d bois'));
    expect(
      (await ada.http('GET', `/contacts?q=${'a'.repeat(201)}`)).body.code,
    ).toBe('search_too_long');
  });
});

it('adds the very same contact once, and a namesake apart', async () => {
  const ada = await server.addAgent('Ada');
  const first = await add(ada);
  expect(await add(ada)).toEqual(first);
  await add(ada, { notes: 'The other one' });
  expect((await ada.must('GET', '/contacts')).items).toHaveLength(2);
  expect((await add(await server.addAgent('Ben'))).id).not.toBe(first.id);
});
