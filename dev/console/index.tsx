import { connectAuthEmulator, signInWithEmailAndPassword } from 'firebase/auth';

import { TEST_MODERATOR } from './test-moderator';
import { createConsoleAuth, renderConsole } from '../../console/render-console';
import { getLoopbackUrl, PORTS } from '../addresses';

const auth = createConsoleAuth();
connectAuthEmulator(auth, getLoopbackUrl(PORTS.auth), { disableWarnings: true });

renderConsole(
  auth,
  <button
    className="button outlined"
    onClick={() => signInWithEmailAndPassword(auth, TEST_MODERATOR.email, TEST_MODERATOR.password)}
  >
    Continue as the test moderator
  </button>,
);
