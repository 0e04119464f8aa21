import { createWheel } from '../../../test/factories';
import { buildFilters, describeFilter, searchFilters } from './historyFilters';

const indexById = (wheels) => Object.fromEntries(wheels.map((wheel) => [wheel.id, wheel]));
const createEntry = (id, name, drawCount = 1) => ({ id, name, drawCount });
const getLabels = (filters) => filters.map(({ label }) => label);

/** Filters of saved wheels that have one draw each. */
function buildSavedFilters(wheelOverrides) {
  const wheels = wheelOverrides.map((overrides, index) =>
    createWheel({ id: `wheel-${index}`, ...overrides }),
  );
  return buildFilters(
    wheels.map(({ id, name }) => createEntry(id, name)),
    indexById(wheels),
    [],
  );
}

describe('buildFilters', () => {
  it('starts with every wheel and their total', () => {
    const [first] = buildFilters([createEntry('a', 'A', 2), createEntry('b', 'B', 3)], {}, []);

    expect(first).toEqual({ wheelId: null, label: 'All wheels', drawCount: 5 });
  });

  it('lists the most recently spun wheel first', () => {
    const filters = buildSavedFilters([
      { name: 'Older', lastSpunAt: '2027-01-05T09:00:00.000Z' },
      { name: 'Newer', lastSpunAt: '2027-01-06T09:00:00.000Z' },
    ]);

    expect(getLabels(filters)).toEqual(['All wheels', 'Newer', 'Older']);
  });

  it('lists deleted wheels last, and says so', () => {
    const entries = [createEntry('deleted', 'Lunch'), createEntry('wheel-1', 'Test wheel', 2)];

    const filters = buildFilters(entries, indexById([createWheel()]), []);

    expect(filters.map(describeFilter)).toEqual(['3 draws', '2 draws', '1 draw · Deleted']);
  });

  it("shows a renamed wheel's current and former name", () => {
    const wheels = indexById([createWheel({ name: 'New' })]);

    const [, filter] = buildFilters([createEntry('wheel-1', 'Old')], wheels, []);

    expect([filter.label, describeFilter(filter)]).toEqual(['New', '1 draw · Was “Old”']);
  });

  it('numbers wheels of one name by creation, whichever was spun last', () => {
    const filters = buildSavedFilters([
      { name: 'Dice', createdAt: '2027-01-02T09:00:00.000Z' },
      { name: 'Dice', createdAt: '2027-01-01T09:00:00.000Z' },
    ]);

    expect(filters.slice(1)).toMatchObject([
      { wheelId: 'wheel-0', label: 'Dice (2)' },
      { wheelId: 'wheel-1', label: 'Dice' },
    ]);
  });

  it('keeps labels unique when names imitate its own', () => {
    const names = ['All wheels', 'Dice (2)', 'Dice', 'Dice'];

    const filters = buildSavedFilters(names.map((name) => ({ name })));

    expect(new Set(getLabels(filters)).size).toBe(5);
  });

  it('lists a wheel without draws only on request', () => {
    const wheels = [createWheel({ id: 'a', name: 'A' }), createWheel({ id: 'b', name: 'B' })];

    expect(getLabels(buildFilters([], indexById(wheels), ['b']))).toEqual(['All wheels', 'B']);
  });
});

describe('searchFilters', () => {
  const filters = [
    { label: "Chloé's class" },
    { label: '抽奖' },
    { label: 'Prizes (2)', formerName: 'Expo' },
  ];

  it.each([
    ['CHLOE', "Chloé's class"],
    [' chloé’s  class ', "Chloé's class"],
    ['抽', '抽奖'],
    ['(2', 'Prizes (2)'],
    ['expo', 'Prizes (2)'],
  ])('finds %j', (query, expectedLabel) => {
    expect(getLabels(searchFilters(filters, query))).toEqual([expectedLabel]);
  });
});
