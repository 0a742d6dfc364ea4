import type { FunctionDependencies } from '../dependencies';

// SEAM
export async function buildExport(
  _dependencies: FunctionDependencies,
  _uid: string,
  _exportId: string,
): Promise<void> {}
