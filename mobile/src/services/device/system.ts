export type Unsubscribe = () => void;

export interface AppLifecycle {
  isForeground(): boolean;
  onForeground(listener: () => void): Unsubscribe;
}

export interface NetworkMonitor {
  onReconnect(listener: () => void): Unsubscribe;
}

/** An Android setting that can stop a recording while the screen is locked. */
export type BatteryRestriction = 'powerSaving' | 'appOptimization';

export interface BatteryGateway {
  /** Always empty on iOS. */
  getRestrictions(): Promise<BatteryRestriction[]>;
}

export interface Haptics {
  playFeedback(kind: 'success' | 'warning' | 'impact'): void;
}

export type SettingsPage = 'app' | 'locationServices' | BatteryRestriction;

export interface SystemSettings {
  openSettings(page: SettingsPage): Promise<void>;
}
