import AsyncStorage from '@react-native-async-storage/async-storage';

const workingMultiSet = AsyncStorage.multiSet;

function restoreStorage() {
  AsyncStorage.multiSet = workingMultiSet;
}

afterEach(restoreStorage);

/** Rejects every write, as a full device does, until the returned function is called. */
export function failStorageWrites() {
  AsyncStorage.multiSet = () => Promise.reject(new Error('database or disk is full'));
  return restoreStorage;
}
