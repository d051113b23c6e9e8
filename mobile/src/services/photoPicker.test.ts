import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { pickPhoto } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

describe('pickPhoto', () => {
  beforeEach(() => requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true }));

  it("returns the URI without the picker's width and height, which can be swapped", async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///a.png', width: 4000, height: 2000 }],
    });

    expect(await pickPhoto()).toEqual({ status: 'picked', uri: 'file:///a.png' });
  });

  it('reports a closed picker', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPhoto()).toEqual({ status: 'cancelled' });
  });

  it('reports a denied permission', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await pickPhoto()).toEqual({ status: 'denied' });
  });
});
