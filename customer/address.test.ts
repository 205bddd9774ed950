import { expect, test } from 'vitest';
import { readAddress, topicIdFor } from './address';

const at = (rest: string) => readAddress(`https://desk.example/join/${rest}`);

test('a bare address is a web call with nothing filled in', () => {
  expect(at('clinic')).toEqual({
    slug: 'clinic',
    channel: 'web',
    topic: '',
    name: '',
    invite: null,
    link: null,
  });
});

test('case, spacing and a trailing slash change nothing', () => {
  expect(at('Clinic/?channel=+Mobile&name=%20Zoe%CC%88%09%20Ruiz')).toEqual(
    at('clinic?channel=mobile&name=Zoë Ruiz'),
  );
  expect(at('clinic?channel=fax').channel).toBe('web');
});

test('an invitation survives the punctuation of a sentence, and an empty one is still an invitation', () => {
  expect(at('clinic#invite=a_b-9-).').invite).toBe('a_b-9-');
  expect(at('clinic#invite=').invite).toBe('');
  expect(at('clinic#top').invite).toBeNull();
});

test('a topic is found by id or by name as people write it, and is otherwise left to choose', () => {
  const topics = [
    { id: '1', name: 'Résumé help' },
    { id: '2', name: 'Resume help' },
    { id: '3', name: 'Technical Support' },
  ];
  expect(topicIdFor(topics, '3')).toBe('3');
  expect(topicIdFor(topics, 'technical-support')).toBe('3');
  expect(topicIdFor(topics, 'Resume help')).toBe('2');
  expect(topicIdFor(topics, 'Billing')).toBe('');
  expect(topicIdFor(topics, '')).toBe('');
  expect(topicIdFor(topics.slice(2), '')).toBe('3');
});
