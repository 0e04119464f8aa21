import { createSharePayload } from '../../src/domain/sharePayload';
import { createWheel } from '../../test/factories';
import { createFakeShareService } from './createFakeShareService';

describe('setFault', () => {
  it.each([
    ['timeout', 'timeout'],
    ['notFound', 'notFound'],
    ['serverError', 'refused'],
    ['unreachable', 'unreachable'],
  ])('with %s makes fetch reject a published code with %s', async (fault, reason) => {
    const service = createFakeShareService();
    const code = await service.publish(createSharePayload(createWheel()));
    service.setFault(fault);
    await expect(service.fetch(code)).rejects.toMatchObject({ reason });
  });
});
