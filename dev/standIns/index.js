import AsyncStorage from '@react-native-async-storage/async-storage';

import { showToast } from '../../components/ui';
import { openBrowserSheet } from './browserSheet';
import { DatePicker } from './DatePicker';

const CREDENTIALS_KEY = 'credentials';

const tokenStore = {
  load: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY)),
  save: async credentials =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(CREDENTIALS_KEY),
};

async function createUploadPart(uri) {
  const blob = await (await fetch(uri)).blob();
  return {
    part: new File([blob], 'photo.jpg', { type: 'image/jpeg' }),
    byteCount: blob.size,
  };
}

async function shareRemoteFile({ url, fileName, signal, onProgress }) {
  const response = await fetch(url, { signal });
  if (!response.ok) {
    throw new Error(`The download failed with status ${response.status}.`);
  }
  const blob = await response.blob();
  onProgress(blob.size);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

async function openSettings() {
  showToast('On a phone, this opens the system settings.');
}

/**
 * Stand-ins for the device services that a browser lacks.
 * @returns {import('../../services/device').DeviceServices}
 */
export function createBrowserServices(apiUrl) {
  return {
    apiUrl,
    tokenStore,
    keyValueStorage: AsyncStorage,
    fileStorage: AsyncStorage,
    createUploadPart,
    // A browser holds photos only in memory.
    clearLocalMedia: async () => {},
    shareRemoteFile,
    openBrowserSheet,
    openSettings,
    DatePicker,
  };
}
