import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { getTheme, THEMES } from '../theme/themes';
import { createTemplateContent, TEMPLATES } from './templates';
import { wheelContentSchema } from './wheelContent';

function createContent(name, theme = getTheme(0)) {
  return createTemplateContent(
    TEMPLATES.find((template) => template.name === name),
    theme,
  );
}

describe('templates', () => {
  it.each([
    ['Yes / No', ['Yes', 'No']],
    ['Dice', ['1', '2', '3', '4', '5', '6']],
    ['1–100', Array.from({ length: 100 }, (_, index) => `${index + 1}`)],
  ])('%s has its options in order', (name, expectedNames) => {
    expect(createContent(name).options.map((option) => option.name)).toEqual(expectedNames);
  });

  it('removes winners only for Roll-call and Team roles', () => {
    const names = TEMPLATES.map(({ name }) => name).filter(
      (name) => createContent(name).removeWinners,
    );

    expect(names).toEqual(['Roll-call', 'Team roles']);
  });

  it('weights only the Prize wheel', () => {
    const names = TEMPLATES.map(({ name }) => name).filter(
      (name) => createContent(name).oddsMode === 'weighted',
    );

    expect(names).toEqual(['Prize wheel']);
  });

  it('caps every prize except the consolation prize', () => {
    const uncapped = createContent('Prize wheel').options.filter(({ maxWins }) => maxWins === null);

    expect(uncapped.map(({ name }) => name)).toEqual(['Sticker']);
  });

  it('takes the index and palette of the given theme', () => {
    const theme = { index: 4, palette: ['#111111', '#222222', '#333333'] };

    expect(createContent('Yes / No', theme)).toMatchObject({
      theme: 4,
      options: [{ color: '#111111' }, { color: '#222222' }],
    });
  });
});

describe.each(TEMPLATES.map(({ name }) => name))('the %s template', (name) => {
  it('is a valid wheel', () => {
    expect(wheelContentSchema.parse(createContent(name))).toEqual(createContent(name));
  });

  it('gives neighbors different colors in every theme, last and first included', () => {
    const repeatedOptions = THEMES.flatMap((theme) =>
      createContent(name, theme).options.filter(
        ({ color }, index, options) => color === options.at(index - 1).color,
      ),
    );

    expect(repeatedOptions).toEqual([]);
  });

  it('uses only icons that the font has', () => {
    const icons = createContent(name).options.map(({ icon }) => icon);

    expect(icons.filter((icon) => icon !== null && !(icon in glyphMap))).toEqual([]);
  });
});
