import { zodResolver } from '@hookform/resolvers/zod';
import { type Auth, sendPasswordResetEmail, signInWithEmailAndPassword } from 'firebase/auth';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { formatError } from '../labels';
import { Brand } from './Icon';
import { ErrorText } from './StateViews';

const credentialsSchema = z.object({
  email: z.email('Enter your email address.'),
  password: z.string().min(1, 'Enter your password.'),
});

const FIELDS = [
  { name: 'email', label: 'Email address', autoComplete: 'username' },
  { name: 'password', label: 'Password', autoComplete: 'current-password' },
] as const;

export function SignInPage({ auth, footer }: { auth: Auth; footer: ReactNode }): ReactNode {
  const [isResetSent, setIsResetSent] = useState(false);
  const { register, handleSubmit, getValues, trigger, setError, clearErrors, formState } = useForm({
    resolver: zodResolver(credentialsSchema),
  });
  const { errors, isSubmitting } = formState;

  function showError(error: unknown): void {
    setError('root', { message: formatError(error) });
  }

  const signIn = handleSubmit(({ email, password }) =>
    signInWithEmailAndPassword(auth, email, password).catch(showError),
  );

  async function resetPassword(): Promise<void> {
    clearErrors();
    if (!(await trigger('email', { shouldFocus: true }))) return;
    await sendPasswordResetEmail(auth, getValues('email')).then(
      () => setIsResetSent(true),
      showError,
    );
  }

  return (
    <main className="centered-page">
      <Brand />
      <form className="card dialog stack" noValidate onSubmit={signIn}>
        <div>
          <h2 className="title">Sign in</h2>
          <p className="secondary">For staff who review reports and feedback.</p>
        </div>
        {FIELDS.map(({ name, label, autoComplete }) => (
          <div key={name} className="field">
            <label htmlFor={name}>{label}</label>
            <input
              id={name}
              type={name}
              autoComplete={autoComplete}
              aria-invalid={Boolean(errors[name])}
              {...register(name)}
            />
            <ErrorText message={errors[name]?.message} />
          </div>
        ))}
        <ErrorText message={errors.root?.message} />
        {isResetSent && (
          <p className="banner" role="status">
            If this address has an account, a link to set its password is on its way.
          </p>
        )}
        <button className="button primary" disabled={isSubmitting}>
          Sign in
        </button>
        <button className="button text" type="button" onClick={resetPassword}>
          Set or reset password
        </button>
      </form>
      {footer}
    </main>
  );
}
