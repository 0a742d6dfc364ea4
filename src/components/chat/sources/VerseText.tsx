import { Fragment, type ReactNode } from 'react';

import { ScriptureText, VerseEndMark } from '@/components/common/ScriptureText';
import type { ColorToken } from '@/constants/colors';
import type { QuranSource } from '@contracts/sources';

interface VerseTextProps {
  verses: QuranSource['verses'];
  color?: ColorToken;
  isCompact?: boolean;
}

export function VerseText({ verses, ...textProps }: VerseTextProps): ReactNode {
  return (
    <ScriptureText {...textProps}>
      {verses.map(({ number, arabic }, index) => (
        <Fragment key={number}>
          {index > 0 && ' '}
          {arabic}
          <VerseEndMark verseNumber={number} />
        </Fragment>
      ))}
    </ScriptureText>
  );
}
