import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PageSizeName } from '../core/pageSizes';
import type { AdConsent } from '../services/adProvider';

export interface Settings {
  defaultPageSize: PageSizeName;
  /** A BCP 47 tag, or null to follow the device. */
  dictationLocale: string | null;
  /** A language of the recognition engine, or null to follow the device. */
  scanLanguage: string | null;
  adConsent: AdConsent;
  fileSort: 'date' | 'name' | 'size';
  isRecognitionEnabled: boolean;
  isScanCleanupEnabled: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  defaultPageSize: 'A4',
  dictationLocale: null,
  scanLanguage: null,
  adConsent: 'unknown',
  fileSort: 'date',
  isRecognitionEnabled: false,
  isScanCleanupEnabled: false,
};

export const useSettings = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function loadSettings(): Promise<void> {
  await useSettings.persist.rehydrate();
}

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}
