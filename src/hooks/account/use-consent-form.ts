import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { CONSENT_TYPES, getRequiredConsentTypes } from '@contracts/consents';

import { useAccount } from '../use-session';
import { useGrantConsents } from './use-consents';

/** The disclaimer is part of the terms, so its acknowledgement has no consent record of its own. */
const statementSchema = z.enum([...CONSENT_TYPES, 'disclaimer']);
type Statement = z.infer<typeof statementSchema>;

interface ConsentForm {
  statements: Statement[];
  acceptedStatements: Statement[];
  hasError: boolean;
  isSubmitting: boolean;
  setIsAccepted: (statement: Statement, isAccepted: boolean) => void;
  submitConsents: () => void;
}

export function useConsentForm(): ConsentForm {
  const consents = useAccount()?.consents ?? [];
  const requiredTypes = getRequiredConsentTypes(consents);
  const statements: Statement[] = [...requiredTypes, 'disclaimer'];
  const grant = useGrantConsents(() => router.dismissTo('/'));

  const schema = z.object({
    accepted: z
      .array(statementSchema)
      .refine((accepted) => statements.every((statement) => accepted.includes(statement))),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { accepted: [] },
  });
  const { field, fieldState } = useController({ control, name: 'accepted' });

  return {
    statements,
    acceptedStatements: field.value,
    hasError: fieldState.invalid,
    isSubmitting: grant.isPending,
    setIsAccepted(statement, isAccepted) {
      const otherStatements = field.value.filter((accepted) => accepted !== statement);
      field.onChange(isAccepted ? [...otherStatements, statement] : otherStatements);
    },
    submitConsents: handleSubmit(() => grant.mutate(requiredTypes)),
  };
}
