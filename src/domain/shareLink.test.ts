import { isLinkReusable } from './shareLink';

const link = {
  code: 'K7QM2XRD',
  wheelId: 'wheel-1',
  createdAt: '2027-01-11T12:00:00Z',
  payloadHash: 'a',
};

describe('isLinkReusable', () => {
  it.each([
    ['2027-01-11T12:00:00Z', true],
    ['2027-12-11T12:00:00Z', true],
    ['2027-12-13T12:00:00Z', false],
    ['2028-02-01T12:00:00Z', false],
  ])('at %s is %s for an unchanged payload', (now, expected) => {
    expect(isLinkReusable(link, 'a', Date.parse(now))).toBe(expected);
  });

  it('is false once the payload has changed', () => {
    expect(isLinkReusable(link, 'b', Date.parse(link.createdAt))).toBe(false);
  });
});
