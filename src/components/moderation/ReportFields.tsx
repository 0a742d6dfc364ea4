import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/common/AppIcon';
import { ErrorText } from '@/components/common/ErrorText';
import { ListRow, RadioRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { TextField } from '@/components/common/TextField';
import type { IconName } from '@/constants/icons';
import { formatSourceTitle } from '@/i18n/source-labels';
import type { Source } from '@contracts/sources';
import {
  MAX_COMMENT_LENGTH,
  REPORT_CATEGORIES,
  type ReportCategory,
  type ReportForm,
} from '@contracts/submissions';

/** Each field subscribes to `control` itself: a value passed through the sheet's portal arrives a render late. */
interface FieldProps {
  control: Control<ReportForm>;
}

const CATEGORY_ICONS: Record<ReportCategory, IconName> = {
  wrong: 'close-circle-outline',
  inappropriate: 'hand-back-right-outline',
  other: 'dots-horizontal',
};

export function CategoryField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <>
      <Section title={t('reports.categoryLabel')} radioGroupLabel={t('reports.categoryLabel')}>
        {REPORT_CATEGORIES.map((category) => (
          <RadioRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`reports.categories.${category}`)}
            isSelected={field.value === category}
            onPress={() => field.onChange(category)}
          />
        ))}
      </Section>
      {fieldState.error && <ErrorText message={t('reports.categoryRequired')} />}
    </>
  );
}

export function SourceField({ control, sources }: FieldProps & { sources: Source[] }): ReactNode {
  const { t, i18n } = useTranslation();
  const { field } = useController({ control, name: 'sourceId' });
  const [isExpanded, setIsExpanded] = useState(false);
  const wholeAnswer = { id: null, title: t('reports.wholeAnswer') };
  const options = [
    wholeAnswer,
    ...sources.map((source) => ({
      id: source.id,
      title: formatSourceTitle(source, i18n.language),
    })),
  ];
  const selectedOption = options.find(({ id }) => id === field.value) ?? wholeAnswer;
  return (
    <Section
      title={t('reports.partLabel')}
      radioGroupLabel={isExpanded ? t('reports.partLabel') : undefined}
    >
      {isExpanded ? (
        options.map((option) => (
          <RadioRow
            key={option.id}
            title={option.title}
            isContent={option !== wholeAnswer}
            isSelected={option === selectedOption}
            onPress={() => {
              field.onChange(option.id);
              setIsExpanded(false);
            }}
          />
        ))
      ) : (
        <ListRow
          title={selectedOption.title}
          isContent={selectedOption !== wholeAnswer}
          trailing={<AppIcon name="chevron-down" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

export function CommentField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'comment' });
  return (
    <TextField
      multiline
      label={t('reports.commentLabel')}
      value={field.value}
      onChangeText={field.onChange}
      characterLimit={MAX_COMMENT_LENGTH}
      errorMessage={fieldState.error && t('submissions.tooLong', { limit: MAX_COMMENT_LENGTH })}
    />
  );
}
