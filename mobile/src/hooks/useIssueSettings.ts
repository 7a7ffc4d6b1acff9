import { type Action, useAction } from './useAction';
import { useServices } from './useServices';
import type { LocationIssue } from '../services/device/location';
import type { BatteryRestriction, SettingsPage } from '../services/device/system';

type SettingsIssue = LocationIssue | BatteryRestriction | 'backgroundDenied';

const SETTINGS_PAGES: Record<SettingsIssue, SettingsPage> = {
  permissionDenied: 'app',
  approximateOnly: 'app',
  backgroundDenied: 'app',
  servicesDisabled: 'locationServices',
  powerSaving: 'powerSaving',
  appOptimization: 'appOptimization',
};

/** Opens the page of the system's settings on which the user can resolve an issue. */
export function useIssueSettings(): Action<[issue: SettingsIssue]> {
  const { settings } = useServices().device;
  return useAction((issue: SettingsIssue) => settings.openSettings(SETTINGS_PAGES[issue]));
}
