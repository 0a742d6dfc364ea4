import { useState } from 'react';

import { getPickerMimeTypes } from '@/services/attachments/file-kinds';
import type { PickedFile } from '@/services/attachments/file-picker';
import { MAX_ATTACHMENTS_PER_MESSAGE } from '@contracts/attachments';
import { AppError } from '@contracts/errors';
import { PLANS } from '@contracts/plans';

import { openSubscription, usePlan } from '../use-plan';
import { useRuntime } from '../use-runtime';
import { useShowError } from '../use-show-error';

type AttachOverlay = 'sheet' | 'upgradePrompt' | 'cameraDenied';

export interface AttachFlow {
  canAttachFiles: boolean;
  canAttachMedia: boolean;
  openOverlay: AttachOverlay | null;
  startFlow: () => void;
  closeOverlay: () => void;
  openPlans: () => void;
  pickDocuments: () => void;
  pickMedia: () => void;
  takePhoto: () => void;
}

export function useAttachFlow(): AttachFlow {
  const { attachments, services } = useRuntime();
  const { filePicker } = services;
  const { plan } = usePlan();
  const showError = useShowError();
  const [openOverlay, setOpenOverlay] = useState<AttachOverlay | null>(null);
  const { attachmentKinds } = PLANS[plan];
  const canAttachFiles = attachmentKinds.length > 0;

  function getFreeCount(): number {
    return MAX_ATTACHMENTS_PER_MESSAGE - attachments.store.getState().drafts.length;
  }

  function startFlow(): void {
    if (!canAttachFiles) setOpenOverlay('upgradePrompt');
    else if (getFreeCount() > 0) setOpenOverlay('sheet');
    else showError(new AppError('attachment_count_exceeded'));
  }

  function attachFiles(pickedFiles: Promise<PickedFile[]>): void {
    setOpenOverlay(null);
    pickedFiles.then(attachments.addFiles).catch(showError);
  }

  async function takePhotoWithPermission(): Promise<PickedFile[]> {
    if (await filePicker.requestCameraPermission()) return filePicker.takePhoto();
    setOpenOverlay('cameraDenied');
    return [];
  }

  return {
    canAttachFiles,
    canAttachMedia: attachmentKinds.includes('image'),
    openOverlay,
    startFlow,
    closeOverlay: () => setOpenOverlay(null),
    openPlans() {
      setOpenOverlay(null);
      openSubscription('files');
    },
    pickDocuments: () => attachFiles(filePicker.pickDocuments(getPickerMimeTypes(plan))),
    pickMedia: () => attachFiles(filePicker.pickMedia(getFreeCount())),
    takePhoto: () => attachFiles(takePhotoWithPermission()),
  };
}
