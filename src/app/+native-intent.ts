import { APP_REDIRECT_URI } from '@contracts/sign-in';

/** Android also hands the sign-in redirect to the router, which has no such route. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(APP_REDIRECT_URI) ? null : path;
}
