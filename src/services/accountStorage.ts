import AsyncStorage from '@react-native-async-storage/async-storage';

/** The version is part of the stored format: increment it only together with a migration. */
const KEY_PREFIX = 'daylit/v1';
const LAST_USER_ID_KEY = `${KEY_PREFIX}/lastUserId`;

function getAccountKey(userId: string, name: string): string {
  return `${KEY_PREFIX}/accounts/${userId}/${name}`;
}

export function readLastUserId(): Promise<string | null> {
  return AsyncStorage.getItem(LAST_USER_ID_KEY);
}

export function writeLastUserId(userId: string | null): Promise<void> {
  return userId === null
    ? AsyncStorage.removeItem(LAST_USER_ID_KEY)
    : AsyncStorage.setItem(LAST_USER_ID_KEY, userId);
}

export async function readAccountValue(userId: string, name: string): Promise<object | null> {
  const json = await AsyncStorage.getItem(getAccountKey(userId, name));
  return json === null ? null : (JSON.parse(json) as object);
}

/** Writes all of `values` in one storage operation. */
export function writeAccountValues(userId: string, values: Record<string, object>): Promise<void> {
  return AsyncStorage.multiSet(
    Object.entries(values).map(([name, value]) => [
      getAccountKey(userId, name),
      JSON.stringify(value),
    ]),
  );
}

export async function clearAccountValues(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getAccountKey(userId, ''))));
}
