import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ContentItem } from '../../../protocol/content';
import { useBackButton } from '../../hooks/useBackButton';
import { useInView } from '../../hooks/useInView';
import { useFocusWhile } from '../../platform/input/focus';
import { colors } from '../../theme';
import { Button } from '../kit';
import { ItemViewer } from '../share/ItemViewer';

type Props = { item: ContentItem; onClose: () => void };

/** A library item as a call would show it. It covers the list, which keeps its place. */
export function ContentPreview({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [page, setPage] = useState(1);
  const inView = useInView();
  useBackButton(inView, onClose);
  return (
    <View
      ref={useFocusWhile(inView)}
      role="dialog"
      aria-modal
      aria-label={item.title}
      style={styles.preview}
    >
      <ItemViewer item={{ ...item, page }} onTurn={setPage}>
        <Button variant="secondary" label={t('close')} onPress={onClose} />
      </ItemViewer>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
});
