import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonalLink } from '../../protocol/links';
import { deleteLink, useLinksInfiniteQuery } from '../api/links';
import { CopyRow } from '../components/CopyRow';
import { AskFirst } from '../components/form/AskFirst';
import {
  Badge,
  Button,
  DoneDialog,
  Header,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  Text,
} from '../components/kit';
import { LinkForm } from '../components/links/LinkForm';
import { Toolbar } from '../components/Toolbar';
import { useConnection, useListChange } from '../hooks';
import type { ScreenProps } from '../navigation/routes';
import { factLine } from '../utils/factLine';
import { formatTime } from '../utils/formatTime';

function LinkRow({ link }: { link: PersonalLink }): ReactElement {
  const { t } = useTranslation('links');
  const now = useConnection().now();
  const { id, name, startsAt, expiresAt } = link;

  const revoke = useListChange('Links', () => deleteLink(id));
  return (
    <ListRow
      icon={startsAt ? 'calendar-outline' : 'link-outline'}
      title={name}
      subtitle={factLine([link.reference, link.skillName, link.agentName])}
      snippet={
        startsAt
          ? t('appointment', { time: formatTime(startsAt, now) })
          : t('expires', { time: formatTime(expiresAt, now) })
      }
      trailing={link.usedAt !== null && <Badge label={t('used')} />}
      actions={
        <AskFirst
          title={t('revokeTitle', { name })}
          message={t('revokeMessage')}
          confirmLabel={t('revoke')}
          action={revoke}
        >
          {ask => (
            <IconButton
              icon="trash-outline"
              label={t('revokeFor', { name })}
              onPress={ask}
            />
          )}
        </AskFirst>
      }
    />
  );
}

export function LinksScreen({
  navigation,
}: ScreenProps<'Links'>): ReactElement {
  const { t } = useTranslation('links');
  const [adding, setAdding] = useState(false);
  const [issued, setIssued] = useState<{ name: string; url: string }>();

  return (
    <Screen>
      <Header title={t('title')} onBack={navigation.goBack} />
      <Toolbar
        main={
          <Text variant="detail" color="secondary">
            {t('about')}
          </Text>
        }
      >
        <Button icon="add" label={t('add')} onPress={() => setAdding(true)} />
      </Toolbar>
      <PagedList
        query={useLinksInfiniteQuery('links')}
        keyOf={({ id }) => id}
        renderRow={link => <LinkRow link={link} />}
        empty={{
          icon: 'link-outline',
          title: t('empty'),
          hint: t('emptyHint'),
        }}
      />
      {adding && (
        <LinkForm onIssued={setIssued} onClose={() => setAdding(false)} />
      )}
      {issued && !adding && (
        <DoneDialog
          title={t('issuedTitle', { name: issued.name })}
          onClose={() => setIssued(undefined)}
        >
          <Text color="label">{t('issuedMessage')}</Text>
          <CopyRow label={t('link')} value={issued.url} copyLabel={t('copy')} />
        </DoneDialog>
      )}
    </Screen>
  );
}
