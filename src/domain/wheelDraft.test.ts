import { createWheel } from '../../test/factories';
import {
  areDraftsEqual,
  convertDraftTheme,
  createDraft,
  createDraftOption,
  resolveOptions,
  validateDraft,
} from './wheelDraft';

const PLACEHOLDER = { ...createDraftOption('placeholder', '#000000'), isPlaceholder: true };

/** `changesByIndex` holds the overrides of single options. */
function createTestDraft(changesByIndex = {}) {
  const draft = createDraft(createWheel());
  const options = draft.options.map((option, index) => ({ ...option, ...changesByIndex[index] }));
  return { ...draft, options };
}

describe('validateDraft', () => {
  it('returns trimmed names and parsed numbers', () => {
    const draft = createTestDraft({ 0: { name: ' Ana ', weight: '2,5', maxWins: '3' } });

    expect(validateDraft(draft).edit.options[0]).toMatchObject({
      name: 'Ana',
      weight: 2.5,
      maxWins: 3,
    });
  });

  it('reports the wheel name before any option', () => {
    const draft = { ...createTestDraft({ 0: { name: '' } }), name: ' ' };

    expect(validateDraft(draft)).toEqual({ invalidField: { field: 'wheelName' } });
  });

  it('reports the first invalid option field in the order of the form', () => {
    const draft = createTestDraft({ 1: { weight: 'x', maxWins: '0' }, 2: { name: '' } });

    expect(validateDraft(draft).invalidField).toEqual({ field: 'weight', optionId: 'option-1' });
  });

  it('reports a list without an enabled option', () => {
    const disabled = { enabled: false };
    const draft = createTestDraft([disabled, disabled, disabled]);

    expect(validateDraft(draft).invalidField).toEqual({ field: 'options' });
  });

  it('leaves a placeholder row out of the edit', () => {
    const draft = createTestDraft();

    const { edit } = validateDraft({ ...draft, options: [...draft.options, PLACEHOLDER] });

    expect(edit.options.map(({ name }) => name)).toEqual(['Ana', 'Ben', 'Chloé']);
  });
});

describe('resolveOptions', () => {
  it('keeps the saved wins', () => {
    const wheel = createWheel({ options: [{ winCount: 2, removed: true }, 'Ben'] });

    expect(resolveOptions(createDraft(wheel).options)[0]).toMatchObject({
      winCount: 2,
      removed: true,
    });
  });
});

describe('areDraftsEqual', () => {
  it('detects a changed option', () => {
    expect(areDraftsEqual(createTestDraft(), createTestDraft({ 2: { icon: 'cat' } }))).toBe(false);
  });

  it('ignores a placeholder row', () => {
    const draft = createTestDraft();

    expect(areDraftsEqual(draft, { ...draft, options: [...draft.options, PLACEHOLDER] })).toBe(
      true,
    );
  });
});

describe('convertDraftTheme', () => {
  it('recolors palette colors and keeps custom ones', () => {
    const draft = createTestDraft([
      { color: '#111111' },
      { color: '#ABCDEF' },
      { color: '#222222' },
    ]);

    const { options } = convertDraftTheme(draft, 1, ['#111111', '#222222'], ['#AA0000', '#BB0000']);

    expect(options.map(({ color }) => color)).toEqual(['#AA0000', '#ABCDEF', '#BB0000']);
  });
});
