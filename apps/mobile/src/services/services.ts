import type { Article, PumpFrameDecoder } from '@baby-tracker/domain';
import { createContext, use, type ComponentType } from 'react';

import type { AuthClient } from './auth-client';
import type { BillingClient } from './billing-client';
import type { CallClient } from './call-client';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './date-time-picker';
import type { DocumentPicker } from './document-picker';
import type { Files } from './files';
import type { LockScreen } from './lock-screen';
import type { NetworkStatus, ServerTransport } from './network';
import type { Notifications } from './notifications';
import type { PumpTransport } from './pump-transport';
import type { SecureStorage } from './secure-storage';
import type { MailComposer, PdfPrinter, ShareSheet } from './sharing';
import type { Sqlite } from './sqlite';

/** Everything that has more than one implementation. An entry point hands it to `AppRoot`. */
export interface Services {
  authClient: AuthClient;
  billingClient: BillingClient;
  bundledArticles: readonly Article[];
  callClient: CallClient;
  clock: Clock;
  /** Returns a random lowercase UUID. */
  createId: () => string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  documentPicker: DocumentPicker;
  files: Files;
  mailComposer: MailComposer;
  lockScreen: LockScreen;
  networkStatus: NetworkStatus;
  notifications: Notifications;
  /** Opens the app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  pdfPrinter: PdfPrinter;
  pumpFrameDecoder: PumpFrameDecoder;
  pumpTransport: PumpTransport;
  secureStorage: SecureStorage;
  server: ServerTransport;
  shareSheet: ShareSheet;
  sqlite: Sqlite;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext ancestor');
  }
  return services;
}
