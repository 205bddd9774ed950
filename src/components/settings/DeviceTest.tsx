import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBackButton, useLandscape } from '../../hooks';
import { space } from '../../theme';
import { DeviceChoices } from '../devices/DeviceChoices';
import { CaptureBanner } from '../devices/PermissionBanners';
import { StageSlot } from '../devices/StageSlot';
import { Header, Screen, Text } from '../kit';

/** The picture does not scroll, since the stage is drawn over the screen and would not be clipped. */
export function DeviceTest({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('directory');
  const landscape = useLandscape();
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
        <View style={[styles.panes, landscape && styles.sideBySide]}>
          <StageSlot style={styles.stage} />
          <View style={styles.choices}>
            <ScrollView>
              <DeviceChoices kinds={['microphone', 'speaker', 'camera']} />
            </ScrollView>
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.lg, padding: space.lg },
  panes: { flex: 1, gap: space.xl },
  sideBySide: { flexDirection: 'row' },
  stage: { flex: 3, maxHeight: 600 },
  choices: { flex: 2 },
});
