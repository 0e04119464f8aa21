import { NavigationContainerRefContext } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeShareService } from '../../dev/share/createFakeShareService';
import { createWheel } from '../../test/factories';
import fixtures from '../../test/fixtures/shareVersion1.json';
import { advanceTime, pressControl, renderApp, reportLayout } from '../../test/renderApp';

const { inlineCode, payload } = fixtures.single;
const IMPORT_LINK = `spinlight://import/${inlineCode}`;

async function launchApp(initialUrl = null) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const share = createFakeShareService();
  jest.spyOn(share, 'fetch').mockResolvedValue(payload);
  let navigation;
  await renderApp({
    wheels: [createWheel()],
    services: { share },
    children: (
      <NavigationContainerRefContext.Consumer>
        {(value) => void (navigation = value)}
      </NavigationContainerRefContext.Consumer>
    ),
  });
  const getRouteNames = () => navigation.getRootState().routes.map(({ name }) => name);
  return { share, navigation, getRouteNames };
}

async function openUrl(url) {
  const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1);
  act(() => handleUrl({ url }));
  await advanceTime(400);
}

const queryPreview = (name = payload.name) => screen.queryByRole('heading', { name });

describe.each([
  IMPORT_LINK,
  'spinlight://w/K7QM2XRD',
  'https://spinlight.example/w/K7QM2XRD?from=chat',
])('link %#', (url) => {
  it('opens the preview above the tabs on a cold start', async () => {
    const { getRouteNames } = await launchApp(url);

    expect(queryPreview()).toBeOnTheScreen();
    expect(getRouteNames()).toEqual(['Tabs', 'Import']);
  });

  it('opens the preview in a running app', async () => {
    await launchApp();

    await openUrl(url);

    expect(queryPreview()).toBeOnTheScreen();
  });
});

describe('createLinking', () => {
  it('opens a launch link that the native module returns late', async () => {
    const resolveLate = { then: (resolve) => setTimeout(resolve, 2000, IMPORT_LINK) };
    await launchApp(resolveLate);

    await advanceTime(2000);

    expect(queryPreview()).toBeOnTheScreen();
  });

  it('keeps the unsaved changes of an open Editor through an import', async () => {
    const { navigation } = await launchApp();
    act(() => navigation.navigate('Editor', { wheelId: 'wheel-1' }));
    await advanceTime(400);
    reportLayout();
    fireEvent.changeText(screen.getByLabelText('Wheel name'), 'Unsaved name');

    await openUrl(IMPORT_LINK);
    await pressControl('Add wheel');
    act(() => navigation.goBack());

    expect(screen.getByLabelText('Wheel name')).toHaveDisplayValue('Unsaved name');
  });

  it('joins parts that are opened one by one', async () => {
    const [firstPart, ...otherParts] = fixtures.multiPart.qrTexts;
    await launchApp(firstPart);

    for (const part of otherParts) await openUrl(part);

    expect(queryPreview(fixtures.multiPart.payload.name)).toBeOnTheScreen();
  });

  it('opens the same link a second time', async () => {
    await launchApp(IMPORT_LINK);
    await pressControl('Import another wheel');

    await openUrl(IMPORT_LINK);

    expect(queryPreview()).toBeOnTheScreen();
  });

  it('lets the user try a link again after it failed to load', async () => {
    const { share } = await launchApp();
    share.fetch.mockRejectedValueOnce(new Error('Offline'));
    await openUrl('spinlight://w/K7QM2XRD');

    await pressControl('Continue');

    expect(queryPreview()).toBeOnTheScreen();
  });

  it.each(['https://other.example/w/K7QM2XRD', 'spinlight://Editor?wheelId=wheel-1'])(
    'ignores %s',
    async (url) => {
      const { getRouteNames } = await launchApp();

      await openUrl(url);

      expect(getRouteNames()).toEqual(['Tabs']);
    },
  );
});
