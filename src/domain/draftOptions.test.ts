import { randomUUID } from 'node:crypto';

import { array, assert, integer, nat, property } from 'fast-check';

import { createNames, createWheel } from '../../test/factories';
import { getTheme } from '../theme/themes';
import {
  appendOptions,
  findDuplicateIds,
  replaceOptions,
  shuffleOptions,
  sortOptions,
} from './draftOptions';
import { createDraft } from './wheelDraft';

const { palette } = getTheme(0);
const context = { palette, createId: randomUUID };

function createOptions(options) {
  return createDraft(createWheel({ options })).options;
}

function createEntries(names) {
  return names.map((name) => ({ name }));
}

function getNames(options) {
  return options.map(({ name }) => name);
}

function hasEqualNeighbors(options) {
  return options.some(({ color }, index) => color === options.at(index - 1).color);
}

describe('appendOptions', () => {
  it("gives a new option the theme's next color", () => {
    const options = appendOptions(createOptions(['Ana', 'Ben']), [{ name: 'Cy' }], context);

    expect(options[2].color).toBe('#C22F63');
  });

  it('never gives neighbors one color, the last and first included', () => {
    assert(
      property(integer({ min: 1, max: 98 }), (count) => {
        const entries = createEntries(createNames(count));
        return !hasEqualNeighbors(appendOptions(createOptions(['A', 'B']), entries, context));
      }),
    );
  });
});

describe('replaceOptions', () => {
  it('lists exactly the entries, in their order', () => {
    const entries = createEntries(['Cy', 'Ana']);

    const options = replaceOptions(createOptions(['Ana', 'Ben']), entries, context);

    expect(getNames(options)).toEqual(['Cy', 'Ana']);
  });

  it('keeps the id, wins and settings of a name that stays', () => {
    const settings = { winCount: 2, removed: true, icon: 'cat', color: '#123456', enabled: false };
    const current = createOptions(['Ana', { name: 'Ben', weight: 4, ...settings }]);

    const [ben] = replaceOptions(current, createEntries(['Ben', 'Cy']), context);

    expect(ben).toMatchObject({ id: 'option-1', weight: '4', ...settings });
  });

  it('matches a name that differs in case and Unicode composition', () => {
    const [option] = replaceOptions(
      createOptions(['Ana', 'Chloé']),
      [{ name: 'CHLOE\u0301' }],
      context,
    );

    expect(option.id).toBe('option-1');
  });

  it('matches a name typed with a curly apostrophe to one pasted with a straight one', () => {
    const current = createOptions(['Ana', 'Sean O’Brien']);

    const [option] = replaceOptions(current, [{ name: "Sean O'Brien" }], context);

    expect(option.id).toBe('option-1');
  });

  it('gives the wins of a name to only one of its repeats', () => {
    const current = createOptions([{ name: 'Ana', winCount: 1 }, 'Ben']);

    const options = replaceOptions(current, createEntries(['Ana', 'Ana']), context);

    expect(options.map(({ winCount }) => winCount)).toEqual([1, 0]);
  });

  it('takes a pasted weight over the kept one', () => {
    const current = createOptions(['Ana', 'Ben']);

    expect(replaceOptions(current, [{ name: 'Ana', weight: '7' }], context)[0].weight).toBe('7');
  });
});

describe('findDuplicateIds', () => {
  it('finds names that differ only in case or spacing', () => {
    const options = createOptions(['Ana  Lee', 'Ben', 'ana lee']);

    expect([...findDuplicateIds(options)]).toEqual(['option-0', 'option-2']);
  });

  it('does not count blank names', () => {
    const options = ['first', 'second'].map((id) => ({ id, name: '' }));

    expect(findDuplicateIds(options).size).toBe(0);
  });
});

describe('sortOptions', () => {
  it('orders by letter and numeric value, regardless of case and accents', () => {
    const options = sortOptions(createOptions(['Zoe', 'émile', '10', 'Ana', '2']), palette);

    expect(getNames(options)).toEqual(['2', '10', 'Ana', 'émile', 'Zoe']);
  });

  it('keeps equal custom colors side by side', () => {
    const custom = { color: '#123456' };

    const options = sortOptions(createOptions([custom, custom, 'Zoe']), palette);

    expect(options.slice(0, 2)).toMatchObject([custom, custom]);
  });
});

describe('shuffleOptions', () => {
  function createSequence(values) {
    let index = 0;
    return { getUint32: () => values[index++ % values.length] };
  }

  it('maps the six random sequences of three options to the six orders', () => {
    const options = createOptions(['A', 'B', 'C']);
    const sequences = [0, 1].flatMap((second) => [0, 1, 2].map((third) => [0, second, third]));

    const orders = sequences.map((values) =>
      getNames(shuffleOptions(options, palette, createSequence(values))).join(''),
    );

    expect(orders.sort()).toEqual(['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA']);
  });

  it('never leaves neighbors with one palette color', () => {
    const options = createOptions(createNames(30));
    assert(
      property(array(nat(), { minLength: 30 }), (values) => {
        return !hasEqualNeighbors(shuffleOptions(options, palette, createSequence(values)));
      }),
    );
  });
});
