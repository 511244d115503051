export interface SystemService {
  /** The phone's languages in order of preference, as ISO 639 codes. */
  getLanguageCodes(): string[];
  getAppVersion(): string;
  createUuid(): string;
  /** Applies the app's theme to the keyboard and native dialogs. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
}
