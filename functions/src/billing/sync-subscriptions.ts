import type { FunctionDependencies } from '../dependencies';

// SEAM
export async function syncSubscriptions(_dependencies: FunctionDependencies): Promise<void> {}
