import { object } from 'yup';
import { RANGE } from '../limits';
import { DEFAULT_SETTINGS, type Settings, type WeekStartsOn } from '../records';
import { numberField, readNumber } from './fields';

interface SettingsValues {
  weekStartsOn: WeekStartsOn;
  busyMinutesThreshold: string;
}

const THRESHOLD = { ...RANGE.busyMinutesThreshold, unit: 'min' } as const;

export const settingsSchema = object({
  busyMinutesThreshold: numberField(THRESHOLD),
});

export function settingsValues(settings: Settings): SettingsValues {
  return {
    weekStartsOn: settings.weekStartsOn,
    busyMinutesThreshold: String(settings.busyMinutesThreshold),
  };
}

export function settingsFrom(values: SettingsValues): Settings {
  return {
    ...DEFAULT_SETTINGS,
    weekStartsOn: values.weekStartsOn,
    busyMinutesThreshold: readNumber(values.busyMinutesThreshold, THRESHOLD),
  };
}
