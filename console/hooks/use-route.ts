import { useSyncExternalStore } from 'react';
import { z } from 'zod';

import { type QueueFilter, QUEUES } from '@contracts/moderation';
import {
  reportCategorySchema,
  reviewStatusSchema,
  submissionIdSchema,
} from '@contracts/submissions';

/** The view. It is kept in the URL's fragment, so that Back, reloading and links work. */
export interface Route {
  filter: QueueFilter;
  selectedId: string | null;
}

const fragmentSchema = z.object({
  queue: z.enum(QUEUES).catch('reports'),
  status: reviewStatusSchema.catch('open'),
  category: reportCategorySchema.nullable().catch(null),
  id: submissionIdSchema.nullable().catch(null),
});

function subscribeToFragment(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

export function useRoute(): Route {
  const fragment = useSyncExternalStore(subscribeToFragment, () => window.location.hash.slice(1));
  const { queue, status, category, id } = fragmentSchema.parse(
    Object.fromEntries(new URLSearchParams(fragment)),
  );
  return {
    filter: { queue, status, category: queue === 'reports' ? category : null },
    selectedId: id,
  };
}

export function formatRouteUrl({ queue, status, category }: QueueFilter, id?: string): string {
  return `#${new URLSearchParams({ queue, status, ...(category && { category }), ...(id && { id }) })}`;
}
