import { act, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { createNames, createWheel } from '../../../test/factories';
import { Icon } from '../../components/Icon';
import { computeSegments } from '../../domain/segments';
import { WHEEL_STYLES } from '../../domain/wheelContent';
import { ThemeProvider, THEMES } from '../../theme';
import { WheelThumbnail } from './WheelThumbnail';

function renderThumbnail({ options, theme = 0, ...props }) {
  const segments = computeSegments(createWheel({ options, theme }));
  render(
    <ThemeProvider themeIndex={theme}>
      <WheelThumbnail size={200} segments={segments} wheelStyle="classic" {...props} />
    </ThemeProvider>,
  );
}

function getIconNames() {
  return screen.UNSAFE_queryAllByType(Icon).map(({ props }) => props.name);
}

describe.each(WHEEL_STYLES)('in the %s style', (wheelStyle) => {
  it.each(THEMES)('draws a small $name wheel of 100 options with few paths', ({ index }) => {
    renderThumbnail({ wheelStyle, theme: index, size: 64, options: createNames(100) });
    expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(30);
  });
});

it('shows no icon by default', () => {
  renderThumbnail({ options: [{ icon: 'gift' }, 'Ben'] });
  expect(getIconNames()).toEqual([]);
});

it('shows the icons that the font has', async () => {
  renderThumbnail({
    showsIcons: true,
    options: [{ icon: 'gift' }, { icon: 'no-such-icon' }, 'Ben'],
  });
  await act(async () => {});
  expect(getIconNames()).toEqual(['gift']);
});
