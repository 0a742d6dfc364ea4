import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { SPACING } from '@/constants/layout';
import { type Attachment, BYTES_PER_MEGABYTE } from '@contracts/attachments';

import { FileChip, KIND_ICONS } from './FileChip';

const BYTES_PER_KILOBYTE = 1024;

function formatFileSize(sizeBytes: number, t: TFunction): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? t('attachments.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
    : t('attachments.megabytes', { size: Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)) });
}

function SentFile({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const { name, kind, sizeBytes } = attachment;
  return (
    <FileChip
      leading={<IconTile icon={KIND_ICONS[kind]} />}
      name={name}
      description={[t(`attachments.kinds.${kind}`), formatFileSize(sizeBytes, t)].join(
        t('common.listSeparator'),
      )}
      style={styles.file}
    />
  );
}

/** The thumbnail arrives once the server has accepted the question. */
function SentImage({ attachment: { name, thumbnailUri } }: { attachment: Attachment }): ReactNode {
  return (
    <Card accessible role="img" aria-label={name} style={styles.image}>
      <AppIcon name={KIND_ICONS.image} size={32} />
      {thumbnailUri !== undefined && (
        <Image source={{ uri: thumbnailUri }} style={StyleSheet.absoluteFill} />
      )}
    </Card>
  );
}

/** The files of a question: one chip per document, then its images in a row. */
export function SentAttachments({ attachments }: { attachments: Attachment[] }): ReactNode {
  const images = attachments.filter(({ kind }) => kind === 'image');
  const files = attachments.filter(({ kind }) => kind !== 'image');
  return (
    <>
      {files.map((attachment) => (
        <SentFile key={attachment.id} attachment={attachment} />
      ))}
      {images.length > 0 && (
        <View style={styles.images}>
          {images.map((attachment) => (
            <SentImage key={attachment.id} attachment={attachment} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  file: { maxWidth: '85%', paddingEnd: SPACING.lg },
  images: { flexDirection: 'row', gap: SPACING.sm, maxWidth: '100%' },
  image: { width: 104, height: 104, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
});
