import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DraftOption, FieldPath, WheelDraft } from '../../domain/wheelDraft';
import { createDraftPreview, type DraftPreview } from './draftPreview';

/** The pause in typing after which the preview and the percentages follow. */
const PREVIEW_DELAY_MS = 150;

export type EditorTab = 'options' | 'rules' | 'look';

/** Asks a field to take the focus, after scrolling to the top of the form if `scrolls` is set. */
export type FieldRequest = FieldPath & { scrolls: boolean };

export interface EditorState {
  initialDraft: WheelDraft;
  draft: WheelDraft;
  preview: DraftPreview;
  tab: EditorTab;
  /** Shows Weight and Max wins under fair odds. Weighted odds always show them. */
  showsNumbers: boolean;
  /** After a refused Save, blank and half-typed fields show their errors too. */
  showsAllErrors: boolean;
  fieldRequest: FieldRequest | null;
}

/** Components receive this as a prop, because a sheet's content cannot read a local context. */
export interface EditorStore extends StoreApi<EditorState> {
  updateDraft(changes: Partial<WheelDraft>, cause?: ChangeCause): void;
  updateOption(optionId: string, changes: Partial<DraftOption>, cause?: ChangeCause): void;
  revealInvalidField(path: FieldPath): void;
}

/** A keystroke renders only its own field. Any other change updates the preview at once. */
type ChangeCause = 'keystroke' | 'command';

export function createEditorStore(initialDraft: WheelDraft): EditorStore {
  const store = createStore<EditorState>(() => ({
    initialDraft,
    draft: initialDraft,
    preview: createDraftPreview(initialDraft),
    tab: 'options',
    showsNumbers: initialDraft.options.some(({ maxWins }) => maxWins !== ''),
    showsAllErrors: false,
    fieldRequest: null,
  }));
  let previewTimer: ReturnType<typeof setTimeout> | undefined;

  function updateDraft(changes: Partial<WheelDraft>, cause: ChangeCause = 'command'): void {
    const draft = { ...store.getState().draft, ...changes };
    clearTimeout(previewTimer);
    if (cause === 'command') return store.setState({ draft, preview: createDraftPreview(draft) });
    store.setState({ draft });
    previewTimer = setTimeout(
      () => store.setState({ preview: createDraftPreview(draft) }),
      PREVIEW_DELAY_MS,
    );
  }

  return {
    ...store,
    updateDraft,

    updateOption(optionId, changes, cause) {
      const options = store
        .getState()
        .draft.options.map((option) =>
          option.id === optionId ? { ...option, ...changes, isPlaceholder: false } : option,
        );
      updateDraft({ options }, cause);
    },

    revealInvalidField(path) {
      store.setState(({ showsNumbers }) => ({
        tab: 'options',
        showsAllErrors: true,
        showsNumbers: showsNumbers || path.field === 'weight' || path.field === 'maxWins',
        fieldRequest: { ...path, scrolls: true },
      }));
    },
  };
}

export function useDraftOption(store: EditorStore, optionId: string): DraftOption | undefined {
  return useStore(store, ({ draft }) => draft.options.find(({ id }) => id === optionId));
}
