import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/common/Dialog';
import { RadioRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { TextField } from '@/components/common/TextField';
import { PROVIDER_NAMES } from '@/constants/identity-providers';

import { type SignInChoice, usePendingPrompt } from './development-identity';

const TEST_ACCOUNTS = ['Test account 1', 'Test account 2', 'Test account 3'] as const;

export function DevelopmentSignIn(): ReactNode {
  const prompt = usePendingPrompt((state) => state.prompt);
  const [selectedAccount, setSelectedAccount] = useState<string>(TEST_ACCOUNTS[0]);
  const [otherAccount, setOtherAccount] = useState('');
  if (!prompt) return null;

  const subject = otherAccount.trim() || selectedAccount;
  const submitOutcome = (outcome: SignInChoice['outcome']): void =>
    prompt.submitChoice({ outcome, subject });

  function selectAccount(account: string): void {
    setSelectedAccount(account);
    setOtherAccount('');
  }

  return (
    <Dialog
      isOpen
      onClose={() => submitOutcome('cancel')}
      title="Development sign-in"
      message={`This replaces ${PROVIDER_NAMES[prompt.provider]}’s sign-in page`}
      actions={[
        { label: 'Cancel', variant: 'outlined', onPress: () => submitOutcome('cancel') },
        { label: 'Fail', variant: 'outlined', onPress: () => submitOutcome('fail') },
        { label: 'Sign in', onPress: () => submitOutcome('approve') },
      ]}
    >
      <Section>
        {TEST_ACCOUNTS.map((account) => (
          <RadioRow
            key={account}
            title={account}
            isSelected={account === subject}
            onPress={() => selectAccount(account)}
          />
        ))}
      </Section>
      <TextField
        label="Other account name"
        value={otherAccount}
        onChangeText={setOtherAccount}
        autoCapitalize="none"
      />
    </Dialog>
  );
}
