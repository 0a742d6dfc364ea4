import { z } from 'zod';

import { defineEndpoint, emptyBodySchema } from './endpoint';

export const legalDocumentSchema = z.enum(['terms', 'privacy']);
export type LegalDocument = z.infer<typeof legalDocumentSchema>;

/** The configured values that the legal texts and the consent interpolate. */
const legalDetailsSchema = z.object({
  operatorName: z.string(),
  operatorAddress: z.string(),
  operatorEmail: z.string(),
  aiProviders: z.string(),
});
export type LegalDetails = z.infer<typeof legalDetailsSchema>;

export const GET_LEGAL_DETAILS = defineEndpoint(
  '/legal/details',
  emptyBodySchema,
  legalDetailsSchema,
);
