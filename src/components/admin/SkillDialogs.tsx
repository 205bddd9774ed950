import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Skill, SkillFields } from '../../../protocol/skills';
import { deleteSkill, postSkill, putSkill } from '../../api/directory';
import { useListChange } from '../../hooks';
import { ActionDialog } from '../form/ActionDialog';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import { Toggle } from '../kit';

type Props = { skill: Skill; onClose: () => void };

/** Without a skill, it adds one. */
export function SkillForm({
  skill,
  onClose,
}: Omit<Props, 'skill'> & { skill?: Skill }): ReactElement {
  const { t } = useTranslation('directory');
  const save = useListChange('Skills', (fields: Required<SkillFields>) =>
    skill ? putSkill(skill.id, fields) : postSkill(fields),
  );
  return (
    <FormDialog
      title={t(skill ? 'skills.edit' : 'skills.add')}
      schema={SkillFields}
      initialValues={{ name: skill?.name ?? '', active: skill?.active ?? true }}
      save={save}
      onClose={onClose}
    >
      {({ values, setFieldValue, submitForm }) => (
        <>
          <FormField
            name="name"
            label={t('name')}
            autoFocus={!skill}
            onSubmitEditing={submitForm}
          />
          <Toggle
            label={t('skills.active')}
            hint={t('skills.activeHint')}
            value={values.active}
            onChange={active => setFieldValue('active', active)}
          />
        </>
      )}
    </FormDialog>
  );
}

export function SkillDeletion({
  skill: { id, name },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  return (
    <ActionDialog
      title={t('skills.deleteTitle', { name })}
      message={t('skills.deleteMessage')}
      confirmLabel={t('common:delete')}
      action={useListChange('Skills', () => deleteSkill(id))}
      onClose={onClose}
    />
  );
}
