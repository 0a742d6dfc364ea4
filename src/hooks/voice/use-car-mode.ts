import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { CarModePhase, CarModeState } from '@/services/voice/car-mode';

import { useChatState } from '../chat/use-chat';
import { playLightHaptic } from '../haptics';
import { useRuntime } from '../use-runtime';

interface CarModeControls extends Pick<CarModeState, 'phase' | 'errorCode' | 'isCrisis'> {
  isTemporary: boolean;
  canRepeat: boolean;
  performMainAction: () => void;
  stopTurn: () => void;
  repeatAnswer: () => void;
}

/** Keeps Car mode open, and the screen awake, while the calling component is mounted. */
export function useCarMode(): CarModeControls {
  const { carMode, transcriber } = useRuntime().voice;
  const { phase, errorCode, isCrisis, lastAnswer } = useStore(carMode.store);
  const isTemporary = useChatState((chat) => chat.isTemporary);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    carMode.openCarMode(isTemporary);
    return carMode.closeCarMode;
  }, [carMode, isTemporary]);

  const mainActions: Record<CarModePhase, () => void> = {
    idle: carMode.askQuestion,
    listening: transcriber.stopRecording,
    asking: carMode.stopTurn,
    speaking: carMode.stopTurn,
  };

  return {
    phase,
    errorCode,
    isCrisis,
    isTemporary,
    canRepeat: lastAnswer !== null && (phase === 'idle' || phase === 'speaking'),
    performMainAction() {
      playLightHaptic();
      mainActions[phase]();
    },
    stopTurn: carMode.stopTurn,
    repeatAnswer: carMode.repeatAnswer,
  };
}
