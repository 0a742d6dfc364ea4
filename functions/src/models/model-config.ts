import { z } from 'zod';

import type { ParameterValues } from '@contracts/parameters';

const modelProviderSchema = z.enum(['openai', 'anthropic', 'google', 'openai-compatible']);

export interface ModelConfig {
  provider: z.infer<typeof modelProviderSchema>;
  modelId: string;
  apiKey: string;
  /** Undefined selects the provider's own address. */
  baseUrl: string | undefined;
}

export type ModelConfigs = Record<'answer' | 'rewrite' | 'media', ModelConfig>;

export const MODEL_PARAMETERS = {
  AI_PROVIDER: modelProviderSchema,
  AI_BASE_URL: z.url().or(z.literal('')),
  AI_ANSWER_MODEL: z.string().min(1),
  AI_REWRITE_MODEL: z.string().min(1),
  AI_MEDIA_PROVIDER: modelProviderSchema,
  AI_MEDIA_MODEL: z.string().min(1),
};

export const MODEL_SECRETS = {
  AI_API_KEY: z.string().min(1),
  AI_MEDIA_API_KEY: z.string().min(1),
};

type ModelValues = ParameterValues<typeof MODEL_PARAMETERS & typeof MODEL_SECRETS>;

function getBaseUrl(provider: ModelConfig['provider'], values: ModelValues): string | undefined {
  if (provider !== 'openai-compatible') return undefined;
  if (!values.AI_BASE_URL)
    throw new Error('AI_BASE_URL is required for the provider openai-compatible');
  return values.AI_BASE_URL;
}

export function createModelConfigs(values: ModelValues): ModelConfigs {
  const textProvider = {
    provider: values.AI_PROVIDER,
    apiKey: values.AI_API_KEY,
    baseUrl: getBaseUrl(values.AI_PROVIDER, values),
  };
  return {
    answer: { ...textProvider, modelId: values.AI_ANSWER_MODEL },
    rewrite: { ...textProvider, modelId: values.AI_REWRITE_MODEL },
    media: {
      provider: values.AI_MEDIA_PROVIDER,
      apiKey: values.AI_MEDIA_API_KEY,
      baseUrl: getBaseUrl(values.AI_MEDIA_PROVIDER, values),
      modelId: values.AI_MEDIA_MODEL,
    },
  };
}
