import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks';
import { space } from '../../theme';
import { Header, Screen, Text } from '../kit';
import { CaptureBanner } from '../PermissionBanners';
import { StageSlot } from '../StageSlot';

/** It does not scroll, since the stage is drawn over the screen and would not be clipped. */
export function DeviceTest({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('directory');
  useBackButton(true, onClose);
  // Coming back to Settings must not turn the camera on again unasked.
  useFocusEffect(useCallback(() => onClose, [onClose]));

  return (
    <Screen>
      <Header title={t('settings.test')} onBack={onClose} />
      <CaptureBanner />
      <View style={styles.body}>
        <Text variant="detail" color="secondary">
          {t('settings.testInstructions')}
        </Text>
        <StageSlot style={styles.stage} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.lg, padding: space.lg },
  stage: { flex: 1, maxHeight: 600 },
});
