import { parseParameters } from '@contracts/parameters';
import {
  createModelConfigs,
  MODEL_PARAMETERS,
  MODEL_SECRETS,
  type ModelConfigs,
} from '@functions/models/model-config';

/** Returns a real provider's models when `AI_API_KEY` is set. The answer model is the default for the other two. */
export function readProviderModels(
  environment: Record<string, string | undefined>,
): ModelConfigs | null {
  if (!environment.AI_API_KEY) return null;
  const defaults = {
    AI_BASE_URL: '',
    AI_REWRITE_MODEL: environment.AI_ANSWER_MODEL,
    AI_MEDIA_PROVIDER: environment.AI_PROVIDER,
    AI_MEDIA_MODEL: environment.AI_ANSWER_MODEL,
    AI_MEDIA_API_KEY: environment.AI_API_KEY,
  };
  return createModelConfigs(
    parseParameters({ ...MODEL_PARAMETERS, ...MODEL_SECRETS }, { ...defaults, ...environment }),
  );
}
