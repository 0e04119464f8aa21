import { act, renderHook } from '@testing-library/react-native';

import { createWheel } from '../../../test/factories';
import { advanceTime } from '../../../test/renderApp';
import { createDraft } from '../../domain/wheelDraft';
import { createEditorStore } from './editorStore';
import { useFieldRequest } from './useFieldRequest';

function requestField() {
  const store = createEditorStore(createDraft(createWheel()));
  const onRequest = jest.fn();
  renderHook(() => useFieldRequest(store, () => true, onRequest));
  act(() => store.revealInvalidField({ field: 'wheelName' }));
  return onRequest;
}

describe('useFieldRequest', () => {
  it('does not call back in the commit, before Android has mounted its views', () => {
    expect(requestField()).not.toHaveBeenCalled();
  });

  it('calls back once in the following frames', async () => {
    const onRequest = requestField();

    await advanceTime(100);

    expect(onRequest.mock.calls).toEqual([[{ field: 'wheelName', scrolls: true }]]);
  });
});
