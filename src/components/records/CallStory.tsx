import dayjs from 'dayjs';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withNumbersInOrder } from '../../../client/chat/bidi';
import { formatDuration } from '../../../client/duration';
import type { CallStory as Story } from '../../../protocol/records';
import { useStoryQuery } from '../../api/records';
import { space } from '../../theme';
import { factLine } from '../../utils/factLine';
import { shownName } from '../../utils/shownName';
import { ErrorBanner, Text } from '../kit';
import { SharedInCall } from '../share/SharedInCall';

type Props = { sessionId: string };

const timeOf = (at: number): string => dayjs(at).format('HH:mm');

function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="label" color="label" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

function Person({
  person,
}: {
  person: Story['participants'][number];
}): ReactElement {
  const { t } = useTranslation('records');
  const { displayName, joinedAt, leftAt, departure } = person;
  const joined = {
    kind: t(`story.kind.${person.kind}`),
    time: timeOf(joinedAt),
  };
  const facts = [
    leftAt === null
      ? t('story.stillIn', joined)
      : t('story.stayed', {
          ...joined,
          duration: formatDuration(Math.round((leftAt - joinedAt) / 1000)),
        }),
    departure && departure !== 'left' && departure !== 'session_ended'
      ? t(`story.departure.${departure}`)
      : null,
  ];
  return (
    <View>
      <Text variant="rowTitle">{shownName(displayName)}</Text>
      <Text variant="meta" color="secondary">
        {factLine(facts)}
      </Text>
    </View>
  );
}

function HandOver({
  transfer,
}: {
  transfer: Story['transfers'][number];
}): ReactElement {
  const { t } = useTranslation('records');
  const { fromName, toName, takenByName, state, note } = transfer;
  const ending =
    takenByName && takenByName !== toName
      ? t('story.takenBy', { name: takenByName })
      : t(`story.ending.${state}`);
  return (
    <View>
      <Text variant="rowTitle">
        {t('story.transfer', { from: fromName, to: toName })}
      </Text>
      <Text variant="meta" color="secondary">
        {t(transfer.warm ? 'story.warm' : 'story.cold', {
          time: timeOf(transfer.createdAt),
          ending,
        })}
      </Text>
      {note ? <Text selectable>{note}</Text> : null}
    </View>
  );
}

function Said({ message }: { message: Story['chat'][number] }): ReactElement {
  const { t } = useTranslation('records');
  const { senderName, text, aside, sentAt } = message;
  return (
    <View>
      <Text variant="meta" color="secondary">
        {t(aside ? 'story.saidAside' : 'story.said', {
          name: senderName,
          time: timeOf(sentAt),
        })}
      </Text>
      <Text selectable>{withNumbersInOrder(text)}</Text>
    </View>
  );
}

/** A call's rating, who took part, each transfer with its note, and its chat, files and pages. */
export function CallStory({ sessionId }: Props): ReactElement {
  const { t } = useTranslation('records');
  const { currentData: story, error, refetch } = useStoryQuery(sessionId);
  if (!story) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  return (
    <>
      {story.rating !== null && (
        <Section title={t('story.rating')}>
          <Text variant="rowTitle">
            {t('story.stars', { rating: story.rating })}
          </Text>
        </Section>
      )}
      <Section title={t('story.people')}>
        {story.participants.map(person => (
          <Person key={person.id} person={person} />
        ))}
      </Section>
      {story.transfers.length > 0 && (
        <Section title={t('story.transfers')}>
          {story.transfers.map(transfer => (
            <HandOver key={transfer.id} transfer={transfer} />
          ))}
        </Section>
      )}
      {story.chat.length > 0 && (
        <Section title={t('story.chat')}>
          {story.chat.map((message, index) => (
            <Said key={index} message={message} />
          ))}
        </Section>
      )}
      <SharedInCall sessionId={sessionId} />
      {story.pages.length > 0 && (
        <Section title={t('story.pages')}>
          {story.pages.map(url => (
            <Text key={url} selectable>
              {url}
            </Text>
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
