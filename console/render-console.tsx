import './configure-zod';

import { initializeApp } from 'firebase/app';
import { type Auth, browserSessionPersistence, initializeAuth } from 'firebase/auth';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { type ColorToken, DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

import { ConsoleApp } from './components/ConsoleApp';

function getRootElement(): HTMLElement {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('The page has no element with the ID "root"');
  return rootElement;
}

/** Defines each of the app's colour tokens as a CSS variable of the same name. */
function defineColorVariables(): void {
  for (const token of Object.keys(LIGHT_COLORS) as ColorToken[]) {
    const color = `light-dark(${LIGHT_COLORS[token]}, ${DARK_COLORS[token]})`;
    document.documentElement.style.setProperty(`--${token}`, color);
  }
}

/** The sign-in ends when the browser tab is closed. */
export function createConsoleAuth(): Auth {
  const app = initializeApp({ apiKey: getRootElement().dataset.apiKey });
  return initializeAuth(app, { persistence: browserSessionPersistence });
}

/** `signInFooter` is rendered below the sign-in form. */
export function renderConsole(auth: Auth, signInFooter?: ReactNode): void {
  defineColorVariables();
  createRoot(getRootElement()).render(<ConsoleApp auth={auth} signInFooter={signInFooter} />);
}
