import { TextInput } from 'react-native';

function createMemoryStorage(entries) {
  const items = new Map(entries);
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

function createMemoryTokenStore(initialCredentials) {
  let credentials = initialCredentials;
  return {
    load: async () => credentials,
    save: async newCredentials => {
      credentials = newCredentials;
    },
    clear: async () => {
      credentials = null;
    },
  };
}

function DatePicker({ value, onChange }) {
  return (
    <TextInput
      aria-label='Date picker'
      defaultValue={value ?? ''}
      onChangeText={onChange}
    />
  );
}

/** In-memory device services. Pass them to a second render for a cold start. */
export function createTestDeviceServices({
  credentials = null,
  isNewInstall = false,
} = {}) {
  return {
    apiUrl: 'https://api.test',
    tokenStore: createMemoryTokenStore(credentials),
    keyValueStorage: createMemoryStorage(
      isNewInstall ? [] : [['hasCompletedOnboarding', 'true']]
    ),
    fileStorage: createMemoryStorage(),
    createUploadPart: jest.fn(async uri => ({ part: uri, byteCount: 900_000 })),
    clearLocalMedia: jest.fn(async () => {}),
    shareRemoteFile: jest.fn(async () => {}),
    openBrowserSheet: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    DatePicker,
  };
}
