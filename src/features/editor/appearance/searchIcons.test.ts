import { searchIcons } from './searchIcons';

function findIconNames(query) {
  return searchIcons(query).flatMap(({ choices }) => choices.map(({ value }) => value));
}

describe('searchIcons', () => {
  it('offers at least 100 distinct icons for a blank query', () => {
    expect(new Set(findIconNames('')).size).toBeGreaterThanOrEqual(100);
  });

  it.each([
    [' PIZZA ', ['pizza']],
    ['birthday', ['cake-variant']],
    ['t–shirt', ['tshirt-crew']],
    ['dogs', ['dog']],
    ['up thumb', ['thumb-up']],
    ['(.*', []],
  ])('finds %j', (query, expectedNames) => {
    expect(findIconNames(query)).toEqual(expectedNames);
  });

  it('finds a whole group by its title', () => {
    expect(findIconNames('food')).toHaveLength(18);
  });
});
