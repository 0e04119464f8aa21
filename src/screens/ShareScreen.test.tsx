import { NavigationContainerRefContext } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { useKeepAwake } from 'expo-keep-awake';
import { useNetworkState } from 'expo-network';
import { PixelRatio, Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Text as SvgText, TSpan } from 'react-native-svg';

import { createFakeShareService } from '../../dev/share/createFakeShareService';
import { createLockFields, createWheel } from '../../test/factories';
import { advanceTime, pressControl, renderApp, reportLayout } from '../../test/renderApp';
import { createChineseWheel, getInlineCode, getQrTexts } from '../../test/sharedWheels';
import { createSharePayload } from '../domain/sharePayload';

jest.mock('expo-clipboard');
jest.mock('expo-keep-awake');

const OFFLINE_MESSAGE = 'Link needs internet — use QR instead';
const threePartWheel = createChineseWheel({ optionCount: 9 });

async function renderShareScreen(wheel = createWheel(), services = {}) {
  const share = createFakeShareService();
  jest.spyOn(share, 'publish');
  let navigation;
  const app = await renderApp({
    wheels: [wheel],
    services: { share, ...services },
    children: (
      <NavigationContainerRefContext.Consumer>
        {(value) => void (navigation = value)}
      </NavigationContainerRefContext.Consumer>
    ),
  });
  async function openShare() {
    act(() => navigation.navigate('Share', { wheelId: wheel.id }));
    await advanceTime(400);
    reportLayout({ width: 390, height: 700 });
  }
  await openShare();
  return { ...app, share, navigation, openShare };
}

const getQrText = () => screen.UNSAFE_getByType(QRCode).props.value;
const getStoredLink = ({ data }) => data.getState().wheels['wheel-1'].shareLink;

beforeEach(() => {
  useNetworkState.mockReturnValue({ isConnected: true });
  setStringAsync.mockClear();
});

describe('Share: QR code', () => {
  it('holds the import link', async () => {
    await renderShareScreen();

    expect(getQrText()).toBe(`spinlight://import/${getInlineCode(createWheel())}`);
  });

  it('copies the whole inline code of a wheel with several parts', async () => {
    await renderShareScreen(threePartWheel);

    await pressControl('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith(getInlineCode(threePartWheel));
  });

  it('cycles through the parts', async () => {
    await renderShareScreen(threePartWheel);

    await advanceTime(900);

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    expect(getQrText()).toBe(getQrTexts(threePartWheel)[1]);
  });

  it('stays on a part while paused', async () => {
    await renderShareScreen(threePartWheel);

    await pressControl('Pause');
    await advanceTime(900);

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  it('steps back from the first part to the last and stays there', async () => {
    await renderShareScreen(threePartWheel);

    await pressControl('Previous part');
    await advanceTime(900);

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  });

  it('stops cycling while another screen covers it', async () => {
    const { navigation } = await renderShareScreen(threePartWheel);

    act(() => navigation.navigate('Import'));
    await advanceTime(900);

    expect(getQrText()).toBe(getQrTexts(threePartWheel)[0]);
  });

  it('keeps the screen awake while the parts cycle', async () => {
    useKeepAwake.mockClear();

    await renderShareScreen(threePartWheel);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('warns that the recipient of hidden odds will see the weights', async () => {
    await renderShareScreen(createWheel({ hiddenOdds: true }));

    expect(screen.getByText('The recipient will see the weights')).toBeOnTheScreen();
  });
});

describe('Share: image', () => {
  /** Presses Share QR and returns the mock of the native capture, which has not yet answered. */
  async function startCapture() {
    fireEvent.press(screen.getByRole('button', { name: 'Share QR' }));
    await advanceTime(0);
    const poster = screen
      .UNSAFE_getAllByType(Svg)
      .find((svg) => svg.findAllByType(TSpan).length > 0);
    const capture = jest.spyOn(poster.instance, 'toDataURL').mockImplementation(() => {});
    await advanceTime(50);
    return capture;
  }

  it('passes the captured PNG to the share sheet', async () => {
    const { services } = await renderShareScreen();
    const capture = await startCapture();

    await act(async () => capture.mock.calls[0][0]('iVBORw=='));

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
      { name: 'spinlight-wheel.png', type: 'png', content: Uint8Array.of(0x89, 0x50, 0x4e, 0x47) },
      undefined,
    );
  });

  it('offers Retry when the native capture never calls back', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderShareScreen();
    await startCapture();

    await advanceTime(20_000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    logError.mockRestore();
  });

  it('numbers the parts', async () => {
    await renderShareScreen(threePartWheel);

    await startCapture();

    const texts = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children);
    expect(texts).toEqual(expect.arrayContaining(['1 of 3', '2 of 3', '3 of 3']));
  });

  it('requests 1216 pixels of width in the platform’s unit', async () => {
    await renderShareScreen();

    const capture = await startCapture();

    const expectedWidths = { ios: 1216 / PixelRatio.get(), android: 1216 };
    expect(capture.mock.calls[0][1].width).toBe(expectedWidths[Platform.OS]);
  });
});

describe('Share: link', () => {
  it('uploads nothing before Create link', async () => {
    const { share } = await renderShareScreen();

    expect(share.publish).not.toHaveBeenCalled();
  });

  it('uploads the payload once for a double tap', async () => {
    const { share } = await renderShareScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Create link' }));
    await pressControl('Create link');

    expect(share.publish.mock.calls).toEqual([[createSharePayload(createWheel())]]);
  });

  it('shows the short code in two groups', async () => {
    const { share } = await renderShareScreen();
    share.publish.mockResolvedValue('K7QM2XRD');

    await pressControl('Create link');

    expect(screen.getByText('K7QM 2XRD')).toBeOnTheScreen();
  });

  it('passes the link to the share sheet', async () => {
    const { share, services } = await renderShareScreen();
    share.publish.mockResolvedValue('K7QM2XRD');
    await pressControl('Create link');

    await pressControl('Share link');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      'https://spinlight.example/w/K7QM2XRD',
    );
  });

  it('shows the same link on the next visit', async () => {
    const { stores, openShare } = await renderShareScreen();
    await pressControl('Create link');
    await pressControl('Back');

    await openShare();

    expect(
      screen.getByText(`https://spinlight.example/w/${getStoredLink(stores).code}`),
    ).toBeOnTheScreen();
  });

  it('offers a new link after the wheel changes', async () => {
    const { stores, openShare } = await renderShareScreen();
    await pressControl('Create link');
    await pressControl('Back');
    await act(() => stores.actions.saveWheel('wheel-1', createWheel({ name: 'Renamed' })));

    await openShare();

    expect(screen.getByRole('button', { name: 'Create link' })).toBeOnTheScreen();
  });

  it('offers a new link when the stored one is about to expire', async () => {
    const { openShare } = await renderShareScreen();
    await pressControl('Create link');
    await pressControl('Back');
    jest.setSystemTime(Date.now() + 350 * 24 * 3_600_000);

    await openShare();

    expect(screen.getByRole('button', { name: 'Create link' })).toBeOnTheScreen();
  });

  it.each(['timeout', 'unreachable', 'serverError'])(
    'reports a %s without retrying',
    async (fault) => {
      const { share } = await renderShareScreen();
      share.setFault(fault);

      await pressControl('Create link');
      await advanceTime(10_000);

      expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
      expect(share.publish).toHaveBeenCalledTimes(1);
    },
  );

  it('is replaced by a notice while offline', async () => {
    useNetworkState.mockReturnValue({ isConnected: false });

    await renderShareScreen();

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create link' })).toBeNull();
  });

  it('is absent from a build without a share service', async () => {
    await renderShareScreen(createWheel(), { share: null });

    expect(screen.queryByText(/link/i)).toBeNull();
  });
});

describe('Share: lock', () => {
  const protectedWheel = createWheel({ hiddenOdds: true, ...createLockFields('1234') });

  it('needs no PIN for a locked wheel whose odds are visible', async () => {
    await renderShareScreen(createWheel(createLockFields()));

    expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
  });

  it('shows the locked state and no code when the PIN prompt is closed', async () => {
    await renderShareScreen(protectedWheel);

    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Enter PIN' })).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
  });

  it('shows the code after the correct PIN', async () => {
    await renderShareScreen(protectedWheel);

    for (const digit of '1234') await pressControl(digit);

    expect(screen.getByRole('button', { name: 'Copy code' })).toBeOnTheScreen();
  });
});
