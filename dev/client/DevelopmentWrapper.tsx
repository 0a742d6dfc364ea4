import type { PropsWithChildren, ReactNode } from 'react';

import { DevelopmentCheckout } from './billing/DevelopmentCheckout';
import { BrowserFrame } from './BrowserFrame';
import { IS_BROWSER } from './development-host';
import { ExpoGoFrame } from './ExpoGoFrame';
import { DevelopmentSignIn } from './identity/DevelopmentSignIn';

const Frame = IS_BROWSER ? BrowserFrame : ExpoGoFrame;

/** Adds the stand-ins for the screens that an identity provider and a store would show. */
export function DevelopmentWrapper({ children }: PropsWithChildren): ReactNode {
  return (
    <Frame>
      {children}
      <DevelopmentSignIn />
      <DevelopmentCheckout />
    </Frame>
  );
}
