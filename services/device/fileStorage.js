import { File, Paths } from 'expo-file-system';

// The system may empty the cache directory, but not the document directory.
function getFile(key) {
  return new File(Paths.document, `${key}.json`);
}

/** @type {import('.').StringStorage} */
export const fileStorage = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },

  async setItem(key, value) {
    const file = getFile(key);
    file.create({ overwrite: true });
    file.write(value);
  },

  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) {
      file.delete();
    }
  },
};
