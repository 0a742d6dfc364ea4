import type { ReactNode } from 'react';

import {
  MAX_NOTE_LENGTH,
  noteFormSchema,
  type Queue,
  type Submission,
} from '@contracts/moderation';

import { ContentText } from './ContentText';
import { ErrorText } from './StateViews';
import type { NoteDraft } from '../hooks/use-note-drafts';
import { useToggleStatus } from '../hooks/use-submissions';
import { formatError, formatTime } from '../labels';

const NOTE_LABELS: Record<Queue, string> = {
  reports: 'Note to the reporter (optional)',
  feedback: 'Note (optional)',
};

const NOTE_HINTS: Record<Queue, string> = {
  reports: 'The reporter reads it in the app, without your name.',
  feedback: 'It is not sent, but it is part of the author’s data export.',
};

interface ReviewPanelProps {
  submission: Submission;
  noteDraft: NoteDraft;
}

export function ReviewPanel({ submission, noteDraft }: ReviewPanelProps): ReactNode {
  const { queue, note, resolvedAt, resolvedBy } = submission;
  const { mutate: toggleStatus, isPending, error } = useToggleStatus(submission, noteDraft);
  const isTooLong = !noteFormSchema.safeParse({ note: noteDraft.text }).success;
  const errorText = <ErrorText message={error && formatError(error)} />;

  if (resolvedAt !== null) {
    return (
      <div className="card stack">
        <div role="status">
          <h3>Resolved by {resolvedBy}</h3>
          <p className="caption">{formatTime(resolvedAt)}</p>
        </div>
        <ContentText text={note} />
        {errorText}
        <button className="button outlined end" disabled={isPending} onClick={() => toggleStatus()}>
          Reopen
        </button>
      </div>
    );
  }
  return (
    <div className="card stack">
      <div className="field">
        <label htmlFor="note">{NOTE_LABELS[queue]}</label>
        <textarea
          id="note"
          dir="auto"
          rows={3}
          value={noteDraft.text}
          aria-invalid={isTooLong}
          onChange={(event) => noteDraft.setText(event.target.value)}
        />
        <div className="spread caption">
          <span>{NOTE_HINTS[queue]}</span>
          <span className="count">
            {noteDraft.text.length} of {MAX_NOTE_LENGTH}
          </span>
        </div>
        {isTooLong && <ErrorText message={`Shorten the note to ${MAX_NOTE_LENGTH} characters.`} />}
      </div>
      {errorText}
      <button
        className="button primary end"
        disabled={isPending || isTooLong}
        onClick={() => toggleStatus()}
      >
        Resolve
      </button>
    </div>
  );
}
