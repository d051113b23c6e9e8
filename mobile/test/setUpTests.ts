import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { discardWrites } from '../src/stores/persistence/writeQueue';
import { dismissToast } from '../src/stores/toastStore';

configure({ asyncUtilTimeout: 15_000 });

notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  dismissToast();
  await discardWrites();
  await AsyncStorage.clear();
});
