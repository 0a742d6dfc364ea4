import type { Auth, User } from 'firebase/auth';
import { type ReactNode, useEffect, useState } from 'react';

import { ModeratorSession } from './ModeratorSession';
import { SignInPage } from './SignInPage';

interface ConsoleAppProps {
  auth: Auth;
  signInFooter: ReactNode;
}

export function ConsoleApp({ auth, signInFooter }: ConsoleAppProps): ReactNode {
  // Undefined until Firebase has restored the tab's session.
  const [user, setUser] = useState<User | null>();
  useEffect(() => auth.onAuthStateChanged(setUser), [auth]);

  if (user === undefined) return null;
  if (user === null) return <SignInPage auth={auth} footer={signInFooter} />;
  return <ModeratorSession key={user.uid} auth={auth} user={user} />;
}
