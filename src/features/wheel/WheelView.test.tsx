import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { createNames, createWheel } from '../../../test/factories';
import { computeSegments } from '../../domain/segments';
import { WHEEL_STYLES } from '../../domain/wheelContent';
import { WheelView } from './WheelView';

const HIDDEN = { includeHiddenElements: true };

function createSegments(options) {
  return computeSegments(createWheel({ options }));
}

async function renderWheel(initialProps = {}) {
  const rotation = makeMutable(0);
  const onCommit = jest.fn();
  const segments = createSegments(['Ana', 'Ben', 'Chloé']);
  const createElement = (props) => (
    <Profiler id="wheel" onRender={onCommit}>
      <WheelView
        size={360}
        segments={segments}
        wheelStyle="classic"
        rotation={rotation}
        {...initialProps}
        {...props}
      />
    </Profiler>
  );
  render(createElement());
  await advanceTime(20);
  return { rotation, onCommit, update: (props) => screen.rerender(createElement(props)) };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function turnWheel(rotation, stepAngle, frameCount) {
  for (let frame = 0; frame < frameCount; frame++) {
    rotation.set(rotation.get() + stepAngle);
    await advanceTime(17);
  }
}

/** React keeps a component's props object until its parent renders again. */
function getPathProps() {
  return screen.UNSAFE_getAllByType(Path).map((path) => path.props);
}

function countRedrawnPaths(previousProps) {
  const currentProps = new Set(getPathProps());
  return previousProps.filter((props) => !currentProps.has(props)).length;
}

function getFlapperAngle() {
  const flapper = screen
    .getByTestId('wheel-pointer', HIDDEN)
    .find((node) => typeof node.type === 'string' && node.props.jestAnimatedStyle);
  return parseFloat(getAnimatedStyle(flapper).transform[0].rotate);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(WHEEL_STYLES)('in the %s style', (wheelStyle) => {
  it.each(['top', 'right'])(
    'turns the face by exactly the rotation, pointer at the %s',
    async (pointerSide) => {
      const { rotation } = await renderWheel({ wheelStyle, pointerSide });
      await turnWheel(rotation, -123.5, 1);
      expect(getAnimatedStyle(screen.getByTestId('wheel-face', HIDDEN)).transform).toEqual([
        { rotate: '-123.5deg' },
      ]);
    },
  );

  it('makes no React commit while it turns', async () => {
    const segments = createSegments(createNames(100));
    const { rotation, onCommit } = await renderWheel({ wheelStyle, segments, phase: 'spinning' });
    onCommit.mockClear();
    await turnWheel(rotation, 25, 60);
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('redraws no path when the phase changes', async () => {
    const { update } = await renderWheel({ wheelStyle });
    const pathProps = getPathProps();
    update({ phase: 'spinning' });
    update({ phase: 'revealed', winnerIndex: 1 });
    expect(countRedrawnPaths(pathProps)).toBe(0);
  });

  it('schedules nothing once the reveal has played', async () => {
    const { rotation, update } = await renderWheel({ wheelStyle, phase: 'spinning' });
    await turnWheel(rotation, 25, 20);
    update({ phase: 'revealed', winnerIndex: 0 });
    await advanceTime(4000);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('draws a wheel without segments', async () => {
    await renderWheel({ wheelStyle, segments: [] });
    expect(getPathProps().filter(({ d }) => d.includes('NaN'))).toEqual([]);
  });
});

it('is hidden from screen readers', async () => {
  await renderWheel();
  expect(screen.queryByText('Ana')).toBeNull();
});

it('labels the only segment', async () => {
  await renderWheel({ segments: createSegments(['Ana']) });
  expect(screen.getByText('Ana', HIDDEN)).toBeTruthy();
});

it('redraws no path when a name changes', async () => {
  const { update } = await renderWheel();
  const pathProps = getPathProps();
  update({ segments: createSegments(['Anna', 'Ben', 'Chloé']) });
  expect(countRedrawnPaths(pathProps)).toBe(0);
});

it('renders only the edited label when a name changes', async () => {
  const { update } = await renderWheel();
  const otherLabelProps = screen.getByText('Ben', HIDDEN).props;
  update({ segments: createSegments(['Anna', 'Ben', 'Chloé']) });
  expect(screen.getByText('Ben', HIDDEN).props).toBe(otherLabelProps);
});

it('keeps the old face until its fade has ended', async () => {
  const { update } = await renderWheel();
  update({ segments: createSegments(['Ana', 'Ben']) });
  expect(screen.queryByText('Chloé', HIDDEN)).not.toBeNull();
  await advanceTime(1000);
  expect(screen.queryByText('Chloé', HIDDEN)).toBeNull();
});

it('makes no React commit during a spin that starts with a new layout', async () => {
  const { rotation, onCommit, update } = await renderWheel({ phase: 'revealed', winnerIndex: 2 });
  update({ segments: createSegments(['Ana', 'Ben']), phase: 'spinning', winnerIndex: null });
  onCommit.mockClear();
  await turnWheel(rotation, 25, 60);
  expect(onCommit).not.toHaveBeenCalled();
});

it('bends the flapper along with a clockwise peg', async () => {
  const { rotation } = await renderWheel();
  await turnWheel(rotation, 17, 7);
  await advanceTime(2000);
  // At 119°, the next peg is 1° from the pointer: three quarters into the 4° contact.
  expect(getFlapperAngle()).toBeCloseTo(-18);
});

it('returns the flapper to the middle after the peg has passed', async () => {
  const { rotation } = await renderWheel();
  await turnWheel(rotation, 20, 9);
  await advanceTime(2000);
  expect(getFlapperAngle()).toBeCloseTo(0);
});
