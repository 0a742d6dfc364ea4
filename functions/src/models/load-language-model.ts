import type { LanguageModel } from 'ai';

import type { ModelConfig } from './model-config';

/** Returns a provider instance. A bare model ID would route the call through a hosted gateway. */
export async function loadLanguageModel({
  provider,
  modelId,
  apiKey,
  baseUrl: baseURL,
}: ModelConfig): Promise<LanguageModel> {
  switch (provider) {
    case 'openai': {
      const { createOpenAI } = await import('@ai-sdk/openai');
      // The default Responses API stores each exchange at the provider; Chat Completions does not.
      return createOpenAI({ apiKey, baseURL }).chat(modelId);
    }
    case 'anthropic': {
      const { createAnthropic } = await import('@ai-sdk/anthropic');
      return createAnthropic({ apiKey, baseURL })(modelId);
    }
    case 'google': {
      const { createGoogleGenerativeAI } = await import('@ai-sdk/google');
      return createGoogleGenerativeAI({ apiKey, baseURL })(modelId);
    }
    case 'openai-compatible': {
      if (!baseURL) throw new Error('baseUrl is required for the provider openai-compatible');
      const { createOpenAICompatible } = await import('@ai-sdk/openai-compatible');
      return createOpenAICompatible({
        name: 'compatible',
        apiKey,
        baseURL,
        includeUsage: true,
        supportsStructuredOutputs: true,
      })(modelId);
    }
  }
}
