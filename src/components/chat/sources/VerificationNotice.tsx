import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import type { Tone } from '@/components/common/tones';
import type { IconName } from '@/constants/icons';
import { formatNotice } from '@/i18n/source-labels';
import type { NoticeType } from '@contracts/answer-tags';

const NOTICE_STYLES: Record<NoticeType, { icon: IconName; tone: Tone }> = {
  verse_corrected: { icon: 'shield-check-outline', tone: 'primary' },
  verse_removed: { icon: 'shield-alert-outline', tone: 'error' },
  verse_not_verbatim: { icon: 'information-outline', tone: 'neutral' },
  hadith_not_found: { icon: 'help-circle-outline', tone: 'neutral' },
  reference_invalid: { icon: 'alert-circle-outline', tone: 'error' },
};

interface VerificationNoticeProps {
  notice: NoticeType;
  language: string;
}

export function VerificationNotice({ notice, language }: VerificationNoticeProps): ReactNode {
  return (
    <Banner
      {...NOTICE_STYLES[notice]}
      message={formatNotice(notice, language)}
      language={language}
    />
  );
}
