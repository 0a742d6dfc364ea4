import { z } from 'zod';

const contentPartSchema = z.looseObject({ type: z.string(), text: z.string().optional() });

/** The fields of OpenAI's Chat Completions request that the fake reads. */
export const completionRequestSchema = z.object({
  model: z.string(),
  stream: z.boolean().default(false),
  max_tokens: z.int().optional(),
  messages: z.array(
    z.object({ role: z.string(), content: z.union([z.string(), z.array(contentPartSchema)]) }),
  ),
});
export type CompletionRequest = z.infer<typeof completionRequestSchema>;

/** Returns the text of each message: the system prompt first, the question last. */
export function getMessageTexts({ messages }: CompletionRequest): string[] {
  return messages.map(({ content }) =>
    typeof content === 'string' ? content : content.map(({ text }) => text ?? '').join('\n'),
  );
}
