import type { HostInstance } from 'react-native';

import type { Settings } from '@/storage/settings-repository';
import type { Direction, UiLanguage } from '@contracts/languages';

import type { Fetch } from './api/api-client';
import type { FilePicker } from './attachments/file-picker';
import type { AuthService } from './auth/auth-service';
import type { IdentityService } from './auth/identity-service';
import type { BillingService } from './billing/billing-service';
import type { CrashReporter } from './crash-reports/crash-reporter';
import type { ConnectivityMonitor } from './device/connectivity';
import type { RemoteHistory } from './history/remote-history';
import type { FileSharing } from './privacy/file-sharing';
import type { VoiceServices } from './voice/voice-services';

/** Everything that differs between production, development and tests. An entry point passes it in. */
export interface AppServices {
  functionsBaseUrl: string;
  fetch: Fetch;
  auth: AuthService;
  remoteHistory: RemoteHistory;
  identity: IdentityService;
  billing: BillingService;
  crashReporter: CrashReporter;
  connectivityMonitor: ConnectivityMonitor;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  voice: VoiceServices;
  saveUiLanguage: (uid: string, uiLanguage: UiLanguage) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  applyDirection: (direction: Direction) => Promise<void>;
  applyTheme: (theme: Settings['theme']) => void;
  moveScreenReaderFocus: (element: HostInstance) => void;
}
