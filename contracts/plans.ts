import { z } from 'zod';

import { type AttachmentKind, attachmentKindSchema } from './attachments';

export const TIERS = ['tier1', 'tier2', 'tier3'] as const;
export const tierSchema = z.enum(TIERS);
export type Tier = z.infer<typeof tierSchema>;

export const planSchema = z.enum(['trial', ...TIERS, 'none']);
export type Plan = z.infer<typeof planSchema>;

interface PlanFeatures {
  credits: number;
  attachmentKinds: readonly AttachmentKind[];
  hasProjects: boolean;
}

export const TRIAL_DAYS = 7;

export const PLANS: Record<Plan, PlanFeatures> = {
  none: { credits: 0, attachmentKinds: [], hasProjects: false },
  trial: { credits: 2_000, attachmentKinds: [], hasProjects: false },
  tier1: { credits: 5_000, attachmentKinds: [], hasProjects: false },
  tier2: { credits: 10_000, attachmentKinds: ['pdf', 'word', 'text'], hasProjects: false },
  tier3: { credits: 20_000, attachmentKinds: attachmentKindSchema.options, hasProjects: true },
};
