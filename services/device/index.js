import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { openBrowserSheet } from './browserSheet';
import { DatePicker } from './DatePicker';
import { fileStorage } from './fileStorage';
import {
  clearLocalMedia,
  createUploadPart,
  shareRemoteFile,
} from './localMedia';
import { tokenStore } from './tokenStore';

/**
 * @typedef {object} StringStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} DeviceServices
 * @property {string} apiUrl
 * @property {typeof tokenStore} tokenStore
 * @property {StringStorage} keyValueStorage For values under 2 MB.
 * @property {StringStorage} fileStorage For larger values.
 * @property {typeof createUploadPart} createUploadPart
 * @property {typeof clearLocalMedia} clearLocalMedia
 * @property {typeof shareRemoteFile} shareRemoteFile
 * @property {typeof openBrowserSheet} openBrowserSheet
 * @property {() => Promise<void>} openSettings
 * @property {typeof DatePicker} DatePicker
 */

/** @returns {DeviceServices} */
export function createDeviceServices(apiUrl) {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    tokenStore,
    keyValueStorage: AsyncStorage,
    fileStorage,
    createUploadPart,
    clearLocalMedia,
    shareRemoteFile,
    openBrowserSheet,
    openSettings: () => Linking.openSettings(),
    DatePicker,
  };
}
