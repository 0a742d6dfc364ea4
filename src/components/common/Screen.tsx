import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppearance } from '@/hooks/use-appearance';
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { useGoBack } from '@/hooks/use-go-back';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  title?: string;
  /** The title is content, not a UI string. */
  isContentTitle?: boolean;
  navigation?: 'back' | 'close' | 'none';
  headerActions?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set it to false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** With a large font scale, the footer scrolls instead of covering the content. */
function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useAppearance();
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.footerFrame, { borderColor: colors.outlineVariant }]}
      contentContainerStyle={styles.footer}
    >
      {children}
    </ScrollView>
  );
}

export function Screen({
  title,
  isContentTitle,
  navigation = 'back',
  headerActions,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const inputScrollProps = useFocusedInputScroll();
  const hasHeader = navigation !== 'none' || title !== undefined;
  return (
    <ScreenFrame>
      {hasHeader && (
        <View style={[styles.header, navigation === 'none' && styles.headerWithoutButton]}>
          {navigation !== 'none' && (
            <IconButton
              icon={navigation === 'back' ? 'arrow-left' : 'close'}
              label={t(`common.${navigation}`)}
              onPress={goBack}
            />
          )}
          <View style={styles.title}>
            {title !== undefined && (
              <AppText
                role="heading"
                variant="subheading"
                isContent={isContentTitle}
                isAlignedWithUi
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {title}
              </AppText>
            )}
          </View>
          {headerActions}
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          {...inputScrollProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  headerWithoutButton: { paddingStart: SPACING.xl },
  title: { flex: 1, paddingVertical: SPACING.xs, paddingEnd: SPACING.xs },
  scrollContent: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.xl,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  fixedContent: { ...CONTENT_COLUMN, flex: 1 },
  footerFrame: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
