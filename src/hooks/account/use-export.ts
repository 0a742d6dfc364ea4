import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { downloadExport } from '@/services/privacy/download-export';
import { type ExportJob, GET_EXPORT, isExportInProgress, REQUEST_EXPORT } from '@contracts/privacy';

import { useRuntime } from '../use-runtime';
import { useShowError } from '../use-show-error';

const EXPORT_QUERY_KEY = ['export'];
const POLL_INTERVAL_MS = 1_500;

export function useExportJob(): UseQueryResult<ExportJob | null> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: EXPORT_QUERY_KEY,
    queryFn: () => api.callEndpoint(GET_EXPORT, {}),
    refetchInterval: ({ state }) =>
      state.data && isExportInProgress(state.data) ? POLL_INTERVAL_MS : false,
  });
}

export function useRequestExport(): UseMutationResult<ExportJob, unknown, void> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.callEndpoint(REQUEST_EXPORT, {}),
    async onSuccess(job) {
      await queryClient.cancelQueries({ queryKey: EXPORT_QUERY_KEY });
      queryClient.setQueryData(EXPORT_QUERY_KEY, job);
    },
    onError: useShowError(),
  });
}

interface ExportSharing {
  shareExport: (job: ExportJob) => void;
  /** Null while no download runs. */
  downloadProgress: number | null;
}

export function useExportSharing(): ExportSharing {
  const runtime = useRuntime();
  const showError = useShowError();
  const [progress, setProgress] = useState(0);
  const download = useMutation({
    // Downloads write the same file, so they run one after another.
    scope: { id: 'exportDownload' },
    mutationFn: (job: ExportJob) => downloadExport(runtime, job, setProgress),
    onMutate: () => setProgress(0),
    onError(error) {
      showError(error);
      void runtime.queryClient.invalidateQueries({ queryKey: EXPORT_QUERY_KEY });
    },
  });
  return {
    // This callback is skipped once the screen has closed, so no share sheet opens over another one.
    shareExport: (job) =>
      download.mutate(job, { onSuccess: (file) => file.shareFile().catch(showError) }),
    downloadProgress: download.isPending ? progress : null,
  };
}
