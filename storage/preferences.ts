import AsyncStorage from '@react-native-async-storage/async-storage';

type Preference = 'selectedWeek' | 'lastTab';

// These are conveniences: losing one must never stop the app.

export function readPreference(name: Preference): Promise<string | null> {
  return AsyncStorage.getItem(name).catch(() => null);
}

export function writePreference(name: Preference, value: string): void {
  AsyncStorage.setItem(name, value).catch(() => {});
}
