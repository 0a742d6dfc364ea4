import type { ChatEngine } from '../chat/chat-engine';
import type { CoreRuntime } from '../core-runtime';
import type { HistoryService } from '../history/history-service';

export type VoiceRuntime = object;

// SEAM
export function createVoiceRuntime(
  _core: CoreRuntime,
  _chat: ChatEngine,
  _history: HistoryService,
): VoiceRuntime {
  return {};
}
