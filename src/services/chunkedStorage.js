import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read back a large row. At three bytes a unit this stays under 1 MB.
const CHUNK_LENGTH = 300_000;

const endsMidCharacter = chunk => /[\ud800-\udbff]/.test(chunk.slice(-1));

function split(value) {
  const chunks = [];
  for (let start = 0; start < value.length;) {
    const slice = value.slice(start, start + CHUNK_LENGTH);
    const chunk =
      slice.length > 1 && endsMidCharacter(slice) ? slice.slice(0, -1) : slice;
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
}

async function storedChunkKeys(key) {
  const length = Number(await AsyncStorage.getItem(key));
  return Array.from({length}, (_, index) => `${key}:${index}`);
}

/** AsyncStorage for values of any size. A key holds its number of chunks. */
export const chunkedStorage = {
  async getItem(key) {
    const keys = await storedChunkKeys(key);
    if (keys.length === 0) return null;
    const chunks = await AsyncStorage.getMany(keys);
    return keys.map(chunkKey => chunks[chunkKey]).join('');
  },

  async setItem(key, value) {
    const chunks = split(value);
    const spareKeys = (await storedChunkKeys(key)).slice(chunks.length);
    await AsyncStorage.setMany({
      [key]: String(chunks.length),
      ...Object.fromEntries(
        chunks.map((chunk, index) => [`${key}:${index}`, chunk]),
      ),
    });
    if (spareKeys.length > 0) await AsyncStorage.removeMany(spareKeys);
  },

  async removeItem(key) {
    await AsyncStorage.removeMany([key, ...(await storedChunkKeys(key))]);
  },
};
