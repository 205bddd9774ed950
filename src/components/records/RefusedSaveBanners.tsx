import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks';
import { Banner } from '../kit';

/** A save that the server refused stays in sight until the agent has dealt with it. */
export function RefusedSaveBanners(): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const outbox = useAppSelector(state => state.notes.outbox);
  return (
    <>
      {Object.values(outbox).map(
        ({ sessionId, partyName, refusal }) =>
          refusal && (
            <Banner
              key={sessionId}
              tone="danger"
              text={t('refused.banner', { name: partyName })}
              actions={[
                {
                  label: t('refused.review'),
                  onPress: () =>
                    navigation.navigate('WrapUp', { sessionId, partyName }),
                },
              ]}
            />
          ),
      )}
    </>
  );
}
