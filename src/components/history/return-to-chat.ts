import { router } from 'expo-router';

/** Closes every screen above the chat. */
export function returnToChat(): void {
  router.dismissTo('/');
}
