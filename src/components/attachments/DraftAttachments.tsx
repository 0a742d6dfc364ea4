import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ErrorText } from '@/components/common/ErrorText';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAttachmentDrafts } from '@/hooks/attachments/use-attachment-drafts';
import { useAnnouncement } from '@/hooks/use-announcement';

import { DraftChip } from './DraftChip';

function TotalCost({ credits }: { credits: number }): ReactNode {
  const { t } = useTranslation();
  const message = t('attachments.totalCost', {
    credits: t('common.creditCount', { count: credits }),
  });
  useAnnouncement(message);
  return (
    <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {message}
    </AppText>
  );
}

/** The chips at the top of the composer, over the cause of the first failure or else their total cost. */
export function DraftAttachments(): ReactNode {
  const { t } = useTranslation();
  const { drafts, totalCredits, retryUpload, removeDraft } = useAttachmentDrafts();
  // A failed file blocks Send, so its chip must not be scrolled out of view.
  const orderedDrafts = [
    ...drafts.filter(({ upload }) => upload.status === 'failed'),
    ...drafts.filter(({ upload }) => upload.status !== 'failed'),
  ];
  const firstUpload = orderedDrafts[0]?.upload;
  if (!firstUpload) return null;

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.chips}
      >
        {orderedDrafts.map((draft) => (
          <DraftChip
            key={draft.id}
            draft={draft}
            onRetry={() => retryUpload(draft)}
            onRemove={() => removeDraft(draft)}
          />
        ))}
      </ScrollView>
      <View style={styles.summary}>
        {firstUpload.status === 'failed' && (
          <ErrorText
            message={
              firstUpload.errorCode === 'upgrade_required'
                ? t('attachments.kindNeedsPlan', { plan: t('plans.tier3') })
                : t(`errors.${firstUpload.errorCode}`)
            }
          />
        )}
        {drafts.every(({ upload }) => upload.status === 'ready') && (
          <TotalCost credits={totalCredits} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, padding: SPACING.sm },
  summary: { paddingHorizontal: SPACING.lg },
});
