import type { HistoryActions } from '@/services/history/history-actions';
import { PLANS } from '@contracts/plans';
import type { Project } from '@contracts/projects';

import { useHistoryState } from '../history/use-history';
import { usePlan } from '../use-plan';
import { useRuntime } from '../use-runtime';

/** Returns every project, newest first. */
export function useProjects(): Project[] {
  return useHistoryState((state) => state.projects);
}

export function useProject(projectId: string | null): Project | undefined {
  return useProjects().find(({ id }) => id === projectId);
}

export function useCanEditProjects(): boolean {
  return PLANS[usePlan().plan].hasProjects;
}

export function useProjectActions(): Pick<
  HistoryActions,
  'createProject' | 'renameProject' | 'deleteProject'
> {
  return useRuntime().history;
}
