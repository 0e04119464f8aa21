import { Camera, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { qrScannerService } from './qrScannerService';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  scanFromURLAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

describe('qrScannerService', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'denied'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('maps the permission %j to %s', async (response, expectedPermission) => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

    expect(await qrScannerService.requestCameraPermission()).toBe(expectedPermission);
  });

  it('returns the exact text of every code in every image', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///1' }, { uri: 'file:///2' }],
    });
    scanFromURLAsync
      .mockResolvedValueOnce([{ data: 'first' }, { data: 'second' }])
      .mockResolvedValueOnce([{ data: 'display value', raw: 'third' }]);

    expect(await qrScannerService.scanPickedImages({ allowsCropping: false })).toEqual([
      'first',
      'second',
      'third',
    ]);
  });

  it('selects a single image for cropping, which the picker requires', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await qrScannerService.scanPickedImages({ allowsCropping: true });

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsEditing: true, allowsMultipleSelection: false }),
    );
  });

  it('returns null when the picker is canceled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await qrScannerService.scanPickedImages({ allowsCropping: false })).toBeNull();
  });
});
