import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking, View } from 'react-native';

import { createFakeShareService } from '../../dev/share/createFakeShareService';
import { createWheel } from '../../test/factories';
import { advanceTime, pressControl, renderApp, reportLayout } from '../../test/renderApp';
import { createChineseWheel, getInlineCode, getQrTexts } from '../../test/sharedWheels';
import { encodeInlineCode } from '../domain/shareCodec';
import { createSharePayload } from '../domain/sharePayload';

jest.mock('expo-clipboard');

const INVALID_TITLE = "This isn't a valid wheel";
const wheel = createWheel({ name: 'Lunch' });
const payload = createSharePayload(wheel);
const threePartWheel = createChineseWheel({ optionCount: 9, name: 'Raffle' });
const parts = getQrTexts(threePartWheel);

function createQrScanner({ permission = 'granted', scanPickedImages = async () => null } = {}) {
  return {
    requestCameraPermission: async () => permission,
    ScannerView: (props) => <View testID="camera" {...props} />,
    scanPickedImages,
  };
}

function createShare() {
  const share = createFakeShareService();
  jest.spyOn(share, 'fetch');
  return share;
}

async function renderImportScreen({ wheels = [], ...services } = {}) {
  const app = await renderApp({
    wheels,
    services: { qrScanner: createQrScanner(), share: createShare(), ...services },
  });
  await pressControl('Import');
  reportLayout();
  return app;
}

async function submitText(text) {
  fireEvent.changeText(screen.getByLabelText('Code or link'), text);
  await pressControl('Continue');
}

async function scanTexts(...texts) {
  for (const text of texts) await act(async () => screen.getByTestId('camera').props.onScan(text));
}

const queryPreview = (name = 'Lunch') => screen.queryByRole('heading', { name });
const getWheels = ({ data }) => Object.values(data.getState().wheels);

describe('Import: preview', () => {
  it('stores nothing before Add wheel', async () => {
    const { stores } = await renderImportScreen();

    await submitText(getInlineCode(wheel));

    expect(queryPreview()).toBeOnTheScreen();
    expect(getWheels(stores)).toEqual([]);
  });

  it('adds one wheel for a double tap', async () => {
    const { stores } = await renderImportScreen();
    await submitText(getInlineCode(wheel));

    fireEvent.press(screen.getByRole('button', { name: 'Add wheel' }));
    await pressControl('Add wheel');

    expect(getWheels(stores)).toMatchObject([{ name: 'Lunch', imported: true }]);
  });

  it('opens Spin after Add wheel', async () => {
    await renderImportScreen();
    await submitText(getInlineCode(wheel));

    await pressControl('Add wheel');
    reportLayout();

    expect(screen.getByTestId('spin-button')).toBeOnTheScreen();
  });

  it('stays open with Retry when storing fails', async () => {
    const { services } = await renderImportScreen();
    await submitText(getInlineCode(wheel));
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await pressControl('Add wheel');

    expect(queryPreview()).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows the suffix that a taken name will get', async () => {
    await renderImportScreen({ wheels: [wheel] });

    await submitText(getInlineCode(wheel));

    expect(queryPreview('Lunch (imported)')).toBeOnTheScreen();
  });

  it.each([
    [false, ['25.0%', '75.0%']],
    [true, []],
  ])('with hiddenOdds %s lists the percentages %j', async (hiddenOdds, expectedTexts) => {
    await renderImportScreen();
    const options = [{ weight: 1 }, { weight: 3 }];

    await submitText(getInlineCode(createWheel({ oddsMode: 'weighted', hiddenOdds, options })));

    expect(screen.queryAllByText(/%/).map(({ props }) => props.children)).toEqual(expectedTexts);
  });

  it('returns to the sources for another wheel', async () => {
    await renderImportScreen();
    await submitText(getInlineCode(wheel));

    await pressControl('Import another wheel');

    expect(screen.getByLabelText('Code or link')).toHaveDisplayValue('');
  });
});

describe('Import: text', () => {
  it('reads the clipboard on Paste', async () => {
    getStringAsync.mockResolvedValue(`Here: ${getInlineCode(wheel)}.`);
    await renderImportScreen();

    await pressControl('Paste');

    expect(queryPreview()).toBeOnTheScreen();
  });

  it('says when the clipboard is empty', async () => {
    getStringAsync.mockResolvedValue('');
    await renderImportScreen();

    await pressControl('Paste');

    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
  });

  it('names the field that is out of range', async () => {
    await renderImportScreen();
    const options = [payload.options[0], { ...payload.options[1], weight: 0 }];

    await submitText(encodeInlineCode({ ...payload, options }));

    expect(screen.getByText(INVALID_TITLE)).toBeOnTheScreen();
    expect(
      screen.getByText('Weight of option 2: Use a weight from 0.1 to 1000.'),
    ).toBeOnTheScreen();
  });

  it('fetches the wheel of a short code', async () => {
    const { services } = await renderImportScreen();

    await submitText((await services.share.publish(payload)).toLowerCase());

    expect(queryPreview()).toBeOnTheScreen();
  });

  it('validates a fetched payload', async () => {
    const { services } = await renderImportScreen();
    services.share.fetch.mockResolvedValue({ ...payload, speed: 6 });

    await submitText('K7QM2XRD');

    expect(screen.getByText('Speed: Use a whole number from 1 to 5.')).toBeOnTheScreen();
  });

  it.each([
    ['notFound', INVALID_TITLE],
    ['serverError', INVALID_TITLE],
    ['timeout', 'Link needs internet — use QR instead'],
    ['unreachable', 'Link needs internet — use QR instead'],
  ])('reports %s as "%s"', async (fault, expectedTitle) => {
    const { services } = await renderImportScreen();
    services.share.setFault(fault);

    await submitText('K7QM2XRD');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('makes no request for a link from another origin', async () => {
    const { services } = await renderImportScreen();

    await submitText('https://other.example/w/K7QM2XRD');

    expect(screen.getByText(/another site/)).toBeOnTheScreen();
    expect(services.share.fetch).not.toHaveBeenCalled();
  });

  it('explains that a build without a share service cannot open a short code', async () => {
    await renderImportScreen({ share: null });

    await submitText('K7QM2XRD');

    expect(screen.getByText("Links aren't available")).toBeOnTheScreen();
  });

  it('ignores a response that arrives after a later input', async () => {
    const qrScanner = createQrScanner({ scanPickedImages: async () => parts });
    const { services } = await renderImportScreen({ qrScanner });
    services.share.fetch.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 5000, payload)),
    );
    await submitText('K7QM2XRD');

    await pressControl('Pick image');
    await advanceTime(5000);

    expect(queryPreview('Raffle')).toBeOnTheScreen();
  });
});

describe('Import: camera', () => {
  async function startScanning(options) {
    const app = await renderImportScreen({ qrScanner: createQrScanner(options) });
    await pressControl('Scan QR');
    return app;
  }

  it('counts each part once', async () => {
    await startScanning();

    await scanTexts(parts[2], parts[0], parts[2]);

    expect(screen.getByText('2 of 3 parts read')).toBeOnTheScreen();
  });

  it('completes a wheel although a part of another wheel came between', async () => {
    await startScanning();
    const otherParts = getQrTexts(createChineseWheel({ optionCount: 9, seed: 2 }));

    await scanTexts(parts[2], parts[0], otherParts[1], parts[1]);

    expect(queryPreview('Raffle')).toBeOnTheScreen();
  });

  it('keeps scanning after an unrelated QR code', async () => {
    await startScanning();

    await scanTexts('https://example.com/menu');

    expect(screen.getByText('This QR code is not from Spinlight.')).toBeOnTheScreen();
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('does not send an unrelated QR code that resembles a short code', async () => {
    const { services } = await startScanning();

    await scanTexts('WIFI2345');

    expect(services.share.fetch).not.toHaveBeenCalled();
  });

  it('offers an image and pasting when permission is denied', async () => {
    await startScanning({ permission: 'denied' });

    expect(screen.getByText('Pick an image or paste the code.')).toBeOnTheScreen();
  });

  it('leads to the system settings when permission is blocked', async () => {
    await startScanning({ permission: 'blocked' });

    await pressControl('Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('says when the camera cannot start', async () => {
    await startScanning();

    act(() => screen.getByTestId('camera').props.onError());

    expect(screen.getByText("The camera won't start")).toBeOnTheScreen();
  });
});

describe('Import: images', () => {
  const twentyParts = getQrTexts(createChineseWheel({ name: 'Gala' }));

  async function pickImages(scanPickedImages) {
    await renderImportScreen({ qrScanner: createQrScanner({ scanPickedImages }) });
    await pressControl('Pick image');
  }

  it('finds the wheel among unrelated QR codes', async () => {
    await pickImages(async () => ['hello', ...parts, 'world']);

    expect(queryPreview('Raffle')).toBeOnTheScreen();
  });

  it('lets the camera read the parts that the images lack', async () => {
    await pickImages(async () => parts.slice(1));

    await pressControl('Scan QR');
    await scanTexts(parts[0]);

    expect(queryPreview('Raffle')).toBeOnTheScreen();
  });

  it('names the parts past the 10 that Android reads from one image', async () => {
    await pickImages(async () => twentyParts.slice(0, 10));

    expect(screen.getByText('Missing: 11–20')).toBeOnTheScreen();
  });

  it('completes the wheel from a cropped image', async () => {
    await pickImages(async ({ allowsCropping }) =>
      allowsCropping ? twentyParts.slice(10) : twentyParts.slice(0, 10),
    );

    await pressControl('Crop image');

    expect(queryPreview('Gala')).toBeOnTheScreen();
  });

  it('says when an image has no QR code', async () => {
    await pickImages(async () => []);

    expect(screen.getByText(/No QR code was found/)).toBeOnTheScreen();
  });

  it('says when an image cannot be read', async () => {
    await pickImages(() => Promise.reject(new Error('ML Kit is unavailable')));

    expect(screen.getByText("Couldn't read the image")).toBeOnTheScreen();
  });
});
