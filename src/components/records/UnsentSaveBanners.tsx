import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks';
import { selectOnline } from '../../store/selectors';
import { shownName } from '../../utils/shownName';
import { Banner } from '../kit';

/** A save that the server lacks stays in sight: a refused one until it is dealt with, any other while offline. */
export function UnsentSaveBanners(): ReactElement {
  const { t } = useTranslation(['records', 'desk']);
  const navigation = useNavigation();
  const online = useAppSelector(selectOnline);
  const outbox = useAppSelector(state => state.notes.outbox);
  return (
    <>
      {Object.values(outbox)
        .filter(({ refusal }) => refusal || !online)
        .map(({ sessionId, partyName, refusal }) => (
          <Banner
            key={sessionId}
            tone={refusal ? 'danger' : 'neutral'}
            icon={refusal ? undefined : 'cloud-upload-outline'}
            text={t(refusal ? 'refused.banner' : 'desk:status.unsent', {
              name: shownName(partyName),
            })}
            actions={[
              {
                label: t('refused.review'),
                onPress: () =>
                  navigation.navigate('WrapUp', { sessionId, partyName }),
              },
            ]}
          />
        ))}
    </>
  );
}
