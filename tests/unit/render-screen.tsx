import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppProviders } from '@/components/providers/AppProviders';
import { hideToast } from '@/hooks/use-toast';

import { createTestRuntime, type TestRuntimeOptions } from './test-runtime';

/** Runs timers and promises. expo-router's `renderRouter` switches Jest to fake timers. */
export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders `element` inside the app's providers, at `/` of a router whose other routes are empty. */
export async function renderScreen(
  element: ReactNode,
  options: TestRuntimeOptions & { url?: string } = {},
) {
  hideToast();
  const context = await createTestRuntime(options);
  const { getPathnameWithParams } = renderRouter(
    { index: () => <View testID="screen">{element}</View>, '[...path]': () => null },
    {
      initialUrl: options.url,
      wrapper: ({ children }) => <AppProviders runtime={context.runtime}>{children}</AppProviders>,
    },
  );
  await advanceTime();
  await screen.findByTestId('screen', { includeHiddenElements: true });
  return { ...context, getUrl: getPathnameWithParams };
}
