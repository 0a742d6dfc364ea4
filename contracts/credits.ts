export const TOKENS_PER_CREDIT = 100;
export const MIN_CREDIT_BALANCE = 5;
/** Upper bound for a short first question without attachments. */
export const SHORT_QUESTION_CREDITS = 20;

export interface TokenUsage {
  inputTokens: number;
  outputTokens: number;
}

/** One charge. Its document ID is the `requestId`, and it holds counts only. */
export interface LedgerEntry extends TokenUsage {
  credits: number;
  attachmentCredits: number;
  createdAt: string;
}

export function calculateAnswerCredits({ inputTokens, outputTokens }: TokenUsage): number {
  return Math.max(1, Math.ceil((inputTokens + outputTokens) / TOKENS_PER_CREDIT));
}

export function calculateAttachmentCredits(extractedTokens: number): number {
  return Math.ceil(extractedTokens / TOKENS_PER_CREDIT);
}
