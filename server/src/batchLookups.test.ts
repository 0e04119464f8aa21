import { batchLookups } from './batchLookups';

const VALUES = new Map([
  ['a', 'first'],
  ['b', 'second'],
]);

describe('batchLookups', () => {
  it('gives each concurrent caller the value of its own key', async () => {
    const findValue = batchLookups(async () => VALUES);
    const values = await Promise.all(['b', 'unknown', 'a', 'b'].map(findValue));
    expect(values).toEqual(['second', null, 'first', 'second']);
  });

  it('looks up concurrent keys in one call', async () => {
    const findValues = jest.fn().mockResolvedValue(VALUES);
    await Promise.all(['a', 'b'].map(batchLookups(findValues)));
    expect(findValues.mock.calls).toEqual([[['a', 'b']]]);
  });

  it('caches nothing between batches', async () => {
    const findValue = batchLookups(
      jest.fn().mockResolvedValueOnce(VALUES).mockResolvedValueOnce(new Map()),
    );
    await findValue('a');
    expect(await findValue('a')).toBeNull();
  });

  it('rejects every caller of a failed batch', async () => {
    const findValue = batchLookups(jest.fn().mockRejectedValue(new Error('Query failed')));
    const results = await Promise.allSettled(['a', 'b'].map(findValue));
    expect(results.map((result) => result.status)).toEqual(['rejected', 'rejected']);
  });
});
