import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSkills } from '../../hooks/useDirectory';
import { SearchedColleagues } from '../contacts/SearchedColleagues';
import { inset } from '../inset';
import { Button, ListRow, PagedList, Segmented } from '../kit';

export type Target = { kind: 'colleague' | 'skill'; id: string; name: string };

type Props = { onChoose: (target: Target) => void };

const KINDS = ['colleague', 'skill'] as const;

function ChooseButton({
  target,
  disabled,
  onChoose,
}: Props & { target: Target; disabled?: boolean }): ReactElement {
  const { t } = useTranslation('party');
  return (
    <Button
      variant="secondary"
      label={t('transfer.choose')}
      accessibilityLabel={t('transfer.chooseNamed', { name: target.name })}
      disabled={disabled}
      onPress={() => onChoose(target)}
    />
  );
}

function SkillList({ onChoose }: Props): ReactElement {
  const { t } = useTranslation('party');
  const skills = useSkills();
  const pages = skills.data?.pages.map(page => ({
    ...page,
    items: page.items.filter(({ active }) => active),
  }));
  return (
    <PagedList
      query={{ ...skills, data: pages && { pages } }}
      keyOf={({ id }) => id}
      renderRow={({ id, name, colleaguesOnline: count }) => (
        <ListRow
          title={name}
          subtitle={
            count ? t('transfer.online', { count }) : t('transfer.nobodyOnline')
          }
          actions={
            <ChooseButton
              target={{ kind: 'skill', id, name }}
              disabled={count === 0}
              onChoose={onChoose}
            />
          }
        />
      )}
      empty={{ icon: 'layers-outline', title: t('transfer.noSkills') }}
    />
  );
}

/** An Available colleague, or a skill's queue. */
export function TransferTargets({ onChoose }: Props): ReactElement {
  const { t } = useTranslation('party');
  const [kind, setKind] = useState<Target['kind']>('colleague');
  return (
    <>
      <Segmented
        label={t('transfer.to')}
        value={kind}
        options={KINDS.map(value => ({ value, label: t(`transfer.${value}`) }))}
        onChange={setKind}
        style={inset}
      />
      {kind === 'skill' ? (
        <SkillList onChoose={onChoose} />
      ) : (
        <SearchedColleagues
          renderAction={({ id, displayName: name, status }) => (
            <ChooseButton
              target={{ kind, id, name }}
              disabled={status !== 'available'}
              onChoose={onChoose}
            />
          )}
        />
      )}
    </>
  );
}
