import { z } from 'zod';

import type { LegalDetails } from '@contracts/legal';
import type { ParameterValues } from '@contracts/parameters';

import type { MODEL_PARAMETERS } from '../models/model-config';

export type OperatorConfig = LegalDetails;

export const OPERATOR_PARAMETERS = {
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_ADDRESS: z.string().min(1),
  OPERATOR_EMAIL: z.email(),
};

const AI_PROVIDER_NAMES = { openai: 'OpenAI', anthropic: 'Anthropic', google: 'Google' };

/** The AI providers come from the model parameters, so the consent names those that are called. */
export function createOperatorConfig(
  values: ParameterValues<typeof OPERATOR_PARAMETERS & typeof MODEL_PARAMETERS>,
): OperatorConfig {
  const aiProviderNames = [values.AI_PROVIDER, values.AI_MEDIA_PROVIDER].map((provider) =>
    provider === 'openai-compatible'
      ? new URL(values.AI_BASE_URL).hostname
      : AI_PROVIDER_NAMES[provider],
  );
  return {
    operatorName: values.OPERATOR_NAME,
    operatorAddress: values.OPERATOR_ADDRESS,
    operatorEmail: values.OPERATOR_EMAIL,
    aiProviders: [...new Set(aiProviderNames)].join(', '),
  };
}
