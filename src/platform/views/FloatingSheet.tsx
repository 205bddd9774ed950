import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { type FloatingSheetProps, SLIDE_MS } from './FloatingSheet.types';

const SLIDE = { duration: SLIDE_MS };

/** Slides up from the foot of the screen, and stays until it is unmounted. */
export function FloatingSheet({
  bottomInset,
  sideInset,
  children,
}: FloatingSheetProps): ReactElement {
  return (
    <BottomSheet
      detached
      bottomInset={bottomInset}
      animationConfigs={SLIDE}
      // A swipe must not decline a call, and a reader must reach each button, not one "sheet".
      enableContentPanningGesture={false}
      handleComponent={null}
      backgroundComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{ marginHorizontal: sideInset }}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheet>
  );
}
