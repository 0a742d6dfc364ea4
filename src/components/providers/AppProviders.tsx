import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppLaunch } from '@/hooks/use-app-launch';
import { RuntimeContext } from '@/hooks/use-runtime';
import type { AppRuntime } from '@/services/app-runtime';

import { AppearanceProvider } from './AppearanceProvider';
import { OverlayHost } from './OverlayHost';

interface AppProvidersProps extends PropsWithChildren {
  runtime: AppRuntime;
  Wrapper?: ComponentType<PropsWithChildren>;
}

export function AppProviders({
  runtime,
  Wrapper = Fragment,
  children,
}: AppProvidersProps): ReactNode {
  const isReady = useAppLaunch(runtime);
  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppearanceProvider>
                <Wrapper>
                  <OverlayHost>{children}</OverlayHost>
                </Wrapper>
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
