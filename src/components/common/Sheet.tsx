import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useFocusReturn } from '@/hooks/use-focus-return';
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { useRegisterSheet } from '@/hooks/use-open-sheets';
import { useScreenReaderFocus } from '@/hooks/use-screen-reader-focus';

import { CrashBoundary } from './CrashBoundary';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetBackdrop, SheetBackground, SheetFooter, SheetHandle } from './SheetParts';

export const InsideSheetContext = createContext(false);

const TOP_GAP = 48;

export interface SheetProps extends Omit<SheetHeaderProps, 'titleRef'> {
  isOpen: boolean;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ isOpen, footer, children, ...headerProps }: SheetProps): ReactNode {
  const { title, onClose } = headerProps;
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const [titleRef, focusTitle] = useScreenReaderFocus();
  const returnFocus = useFocusReturn(isOpen);
  const inputScrollProps = useFocusedInputScroll();
  useBackHandler(isOpen, onClose);
  useRegisterSheet(isOpen);

  useEffect(() => {
    // Dismissing a modal that is not presented would block its next presentation.
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    returnFocus();
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={(index) => {
        if (index === 0) focusTitle();
      }}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={top + TOP_GAP}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      footerComponent={
        footer
          ? (props) => (
              <SheetFooter {...props} onChangeHeight={setFooterHeight}>
                {footer}
              </SheetFooter>
            )
          : undefined
      }
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
    >
      <BottomSheetScrollView {...inputScrollProps} keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: (footer ? footerHeight : bottom) + SPACING.lg }]}
        >
          <SheetHeader titleRef={titleRef} {...headerProps} />
          <InsideSheetContext value>
            <CrashBoundary>{children}</CrashBoundary>
          </InsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
