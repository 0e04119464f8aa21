import { createWheel } from '../../test/factories';
import { filterByQuery } from './search';

const filterByName = (wheels, query) => filterByQuery(wheels, query, ({ name }) => name);

describe('filterByQuery', () => {
  it.each([
    ['Café raffle', 'CAFE'],
    ['Cafe raffle', 'café'],
    ['Cafe\u0301 raffle', 'caf\u00e9'],
    ['Summer fair 2027', '  2027   summer '],
    ['Straßenfest', 'strassen'],
    ['Søren and Łukasz', 'soren lukasz'],
    ['İstanbul çarkı', 'istanbul carki'],
    ["Ana's class", 'ana’s'],
    ['1–100', '1-100'],
    ['抽奖转盘', '转盘'],
    ['Prizes (copy)', '(copy'],
  ])('finds %j by %j', (name, query) => {
    const wheel = createWheel({ name });

    expect(filterByName([createWheel({ name: 'Other' }), wheel], query)).toEqual([wheel]);
  });

  it('requires every word', () => {
    expect(filterByName([createWheel({ name: 'Summer fair' })], 'summer gala')).toEqual([]);
  });

  it('returns every wheel for a blank query', () => {
    expect(filterByName([createWheel()], '  ')).toHaveLength(1);
  });
});
