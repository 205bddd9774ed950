import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SKILL_LEVELS, type SkillLevels } from '../../../protocol/roster';
import { useSkills } from '../../hooks/useDirectory';
import { space } from '../../theme';
import { Button, ErrorBanner, Labelled, Segmented, Text } from '../kit';

const NO_LEVEL = 0;
type Level = (typeof SKILL_LEVELS)[number] | typeof NO_LEVEL;

/** The form's `skills`: one row for each skill of the organisation. */
export function SkillLevelsField(): ReactElement {
  const { t } = useTranslation('directory');
  const [{ value: held }, , { setValue }] = useField<SkillLevels>('skills');
  const query = useSkills();
  const skills = query.data?.pages.flatMap(({ items }) => items);
  const options = [
    { value: NO_LEVEL, label: t('agents.noLevel') } as const,
    ...SKILL_LEVELS.map(value => ({ value, label: String(value) })),
  ];

  function choose(skillId: string, level: Level): void {
    const others = held.filter(skill => skill.skillId !== skillId);
    void setValue(
      level === NO_LEVEL ? others : [...others, { skillId, level }],
    );
  }

  return (
    <Labelled
      label={t('agents.skills')}
      hint={t(skills?.length === 0 ? 'skills.empty' : 'agents.skillsHint')}
    >
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      {skills?.map(({ id, name }) => (
        <View key={id} style={styles.row}>
          <Text variant="detail" style={styles.name}>
            {name}
          </Text>
          <Segmented<Level>
            label={name}
            value={
              held.find(({ skillId }) => skillId === id)?.level ?? NO_LEVEL
            }
            options={options}
            onChange={level => choose(id, level)}
          />
        </View>
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('agents.moreSkills')}
          busy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  name: { flexGrow: 1, flexBasis: 120, minWidth: 0 },
});
