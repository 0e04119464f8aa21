import { createWheel } from '../../../test/factories';
import { filterWheels, sortByLastUse } from './wheelSearch';

describe('filterWheels', () => {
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

    expect(filterWheels([createWheel({ name: 'Other' }), wheel], query)).toEqual([wheel]);
  });

  it('requires every word', () => {
    expect(filterWheels([createWheel({ name: 'Summer fair' })], 'summer gala')).toEqual([]);
  });

  it('returns every wheel for a blank query', () => {
    expect(filterWheels([createWheel()], '  ')).toHaveLength(1);
  });
});

describe('sortByLastUse', () => {
  it('orders by the later of updatedAt and lastSpunAt, newest first', () => {
    const wheels = [
      createWheel({ id: 'untouched' }),
      createWheel({ id: 'spun', lastSpunAt: '2027-01-06T09:00:00.000Z' }),
      createWheel({
        id: 'edited',
        lastSpunAt: '2027-01-05T09:00:00.000Z',
        updatedAt: '2027-01-07T09:00:00.000Z',
      }),
    ];

    expect(sortByLastUse(wheels).map(({ id }) => id)).toEqual(['edited', 'spun', 'untouched']);
  });
});
