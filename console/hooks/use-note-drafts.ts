import { useEffect, useState } from 'react';

export interface NoteDraft {
  text: string;
  setText: (text: string) => void;
}

/** Keeps one unsent note per submission, and makes the browser ask before it discards any. */
export function useNoteDrafts(): (submissionId: string) => NoteDraft {
  const [texts, setTexts] = useState<Record<string, string>>({});
  const hasUnsentText = Object.values(texts).some((text) => text.trim() !== '');

  useEffect(() => {
    if (!hasUnsentText) return;
    const confirmUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', confirmUnload);
    return () => window.removeEventListener('beforeunload', confirmUnload);
  }, [hasUnsentText]);

  return (submissionId) => ({
    text: texts[submissionId] ?? '',
    setText: (text) => setTexts((current) => ({ ...current, [submissionId]: text })),
  });
}
