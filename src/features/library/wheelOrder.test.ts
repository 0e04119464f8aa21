import { createWheel } from '../../../test/factories';
import { sortByLastUse } from './wheelOrder';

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
