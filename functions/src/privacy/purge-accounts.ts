import type { FunctionDependencies } from '../dependencies';

// SEAM
export async function purgeAccount(
  _dependencies: FunctionDependencies,
  _uid: string,
): Promise<void> {}

export async function purgeAccounts(_dependencies: FunctionDependencies): Promise<void> {}
