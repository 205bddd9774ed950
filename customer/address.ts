import { tidyLine } from '../protocol/names';
import type { Channel, Topics } from '../protocol/queue';

/** What `/join/{slug}?channel=&topic=&name=#invite=` asks for. */
export type Address = {
  slug: string;
  channel: Channel;
  topic: string;
  name: string;
  invite: string | null;
  /** A personal link's code, from `#link=`. */
  link: string | null;
};

export function readAddress(href: string): Address {
  const { pathname, searchParams, hash } = new URL(href);
  const read = (key: string): string => tidyLine(searchParams.get(key) ?? '');
  // A link copied out of a sentence often brings its punctuation along.
  const code = (key: string): string | null =>
    new URLSearchParams(hash.slice(1)).get(key)?.replace(/[^\w-]+$/, '') ??
    null;
  return {
    slug: (pathname.split('/')[2] ?? '').toLowerCase(),
    channel: read('channel').toLowerCase() === 'mobile' ? 'mobile' : 'web',
    topic: read('topic'),
    name: read('name'),
    invite: code('invite'),
    link: code('link'),
  };
}

const sameWords = new Intl.Collator('en', {
  sensitivity: 'base',
  ignorePunctuation: true,
});

/** The id of the topic that `wanted` names, by id or by name, or of the only one. */
export function topicIdFor(topics: Topics['items'], wanted: string): string {
  const topic =
    topics.find(({ id, name }) => id === wanted || name === wanted) ??
    topics.find(({ name }) => sameWords.compare(name, wanted) === 0) ??
    (topics.length === 1 ? topics[0] : undefined);
  return topic?.id ?? '';
}
