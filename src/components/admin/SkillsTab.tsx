import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Skill } from '../../../protocol/skills';
import { useSkills } from '../../hooks/useDirectory';
import {
  Badge,
  Button,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  Text,
} from '../kit';
import { Toolbar } from '../Toolbar';
import { SkillDeletion, SkillForm } from './SkillDialogs';

export function SkillsTab(): ReactElement {
  const { t } = useTranslation('directory');
  const skills = useSkills();
  const [form, setForm] = useState<{ skill?: Skill } | null>(null);
  const [deleting, setDeleting] = useState<Skill | null>(null);

  return (
    <Screen>
      <Toolbar
        main={
          <Text variant="detail" color="secondary">
            {t('skills.about')}
          </Text>
        }
      >
        <Button
          icon="add"
          label={t('skills.add')}
          onPress={() => setForm({})}
        />
      </Toolbar>
      <PagedList
        query={skills}
        keyOf={({ id }) => id}
        renderRow={skill => (
          <ListRow
            icon="pricetag-outline"
            title={skill.name}
            trailing={!skill.active && <Badge label={t('skills.inactive')} />}
            onPress={() => setForm({ skill })}
            actions={
              <IconButton
                icon="trash-outline"
                label={t('skills.delete', { name: skill.name })}
                onPress={() => setDeleting(skill)}
              />
            }
          />
        )}
        empty={{
          icon: 'pricetags-outline',
          title: t('skills.empty'),
          hint: t('skills.emptyHint'),
        }}
      />
      {form && <SkillForm {...form} onClose={() => setForm(null)} />}
      {deleting && (
        <SkillDeletion skill={deleting} onClose={() => setDeleting(null)} />
      )}
    </Screen>
  );
}
