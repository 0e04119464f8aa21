import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ExternalDisplayModule } from '../../../modules/external-display';
import { createCastService } from './castService';

jest.mock('../../../modules/external-display', () => ({
  ExternalDisplayModule: { getDisplaySize: jest.fn(), addListener: jest.fn() },
  ExternalDisplayView: 'ExternalDisplayView',
}));

const FULL_HD = { width: 1920, height: 1080 };

/** The native module returns a new object from every call. */
function setNativeSize(size) {
  jest.mocked(ExternalDisplayModule.getDisplaySize).mockImplementation(() => size && { ...size });
}

function emitNativeChange(size) {
  setNativeSize(size);
  const [, listener] = jest.mocked(ExternalDisplayModule.addListener).mock.lastCall;
  listener();
}

function createService(initialSize) {
  setNativeSize(initialSize);
  return createCastService();
}

describe('createCastService', () => {
  it('reports a display that connected before JavaScript started', () => {
    expect(createService(FULL_HD).getDisplay()).toEqual(FULL_HD);
  });

  it.each([
    ['connects', null, FULL_HD],
    ['disconnects', FULL_HD, null],
    ['changes resolution', FULL_HD, { width: 1920, height: 1200 }],
  ])('notifies with the new state when the display %s', (_change, initialSize, nextSize) => {
    const service = createService(initialSize);
    const observedDisplays = [];
    service.subscribe(() => observedDisplays.push(service.getDisplay()));
    emitNativeChange(nextSize);
    expect(observedDisplays).toEqual([nextSize]);
  });

  it('keeps the same object when an event repeats the size', () => {
    const service = createService(FULL_HD);
    const display = service.getDisplay();
    emitNativeChange(FULL_HD);
    expect(service.getDisplay()).toBe(display);
  });

  it('treats an empty size as no display', () => {
    expect(createService({ width: 0, height: 0 }).getDisplay()).toBeNull();
  });

  it('stops notifying a listener that unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = createService(null).subscribe(listener);
    unsubscribe();
    emitNativeChange(FULL_HD);
    expect(listener).not.toHaveBeenCalled();
  });

  it("gives the native view one unflattened child of the display's size", () => {
    const { DisplayView } = createService(FULL_HD);
    render(
      <DisplayView display={FULL_HD}>
        <Text>Diego</Text>
        <Text>Winner</Text>
      </DisplayView>,
    );
    expect(screen.toJSON().children).toMatchObject([
      { props: { collapsable: false, style: expect.arrayContaining([FULL_HD]) } },
    ]);
  });
});
