import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { RADII } from '@/constants/layout';
import type { AttachmentDraft, UploadState } from '@/services/attachments/attachment-draft';
import { calculateAttachmentCredits } from '@contracts/credits';

import { FileChip, KIND_ICONS } from './FileChip';
import { PROGRESS_RING_SIZE, ProgressRing } from './ProgressRing';

function describeUpload(upload: UploadState, t: TFunction): string {
  switch (upload.status) {
    case 'uploading':
      return t('attachments.uploading', { percent: Math.floor(upload.progress * 100) });
    case 'extracting':
      return t('attachments.extracting');
    case 'ready':
      return t('common.creditCount', {
        count: calculateAttachmentCredits(upload.attachment.extractedTokens),
      });
    case 'failed':
      return t('attachments.failed');
  }
}

function DraftPreview({ draft: { file, kind, upload } }: { draft: AttachmentDraft }): ReactNode {
  switch (upload.status) {
    case 'uploading':
      return <ProgressRing progress={upload.progress} />;
    case 'extracting':
      return <ActivityIndicator aria-hidden size={PROGRESS_RING_SIZE} />;
    case 'ready':
      if (kind === 'image') return <Image source={{ uri: file.uri }} style={styles.preview} />;
      return <IconTile icon={KIND_ICONS[upload.attachment.kind]} />;
    case 'failed':
      return <IconTile icon="alert-circle-outline" isDestructive />;
  }
}

interface DraftChipProps {
  draft: AttachmentDraft;
  onRetry: () => void;
  onRemove: () => void;
}

export function DraftChip({ draft, onRetry, onRemove }: DraftChipProps): ReactNode {
  const { t } = useTranslation();
  const { upload } = draft;
  const { name } = draft.file;
  return (
    <FileChip
      leading={
        <View style={styles.preview}>
          <DraftPreview draft={draft} />
        </View>
      }
      name={name}
      description={describeUpload(upload, t)}
      hasError={upload.status === 'failed'}
      style={styles.chip}
    >
      {upload.status === 'failed' && upload.canRetry && (
        <IconButton
          icon="refresh"
          label={t('attachments.retry', { name })}
          size={20}
          color="primary"
          onPress={onRetry}
        />
      )}
      <IconButton
        icon="close"
        label={t('attachments.remove', { name })}
        size={18}
        color="onSurfaceVariant"
        onPress={onRemove}
      />
    </FileChip>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 272 },
  preview: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
});
