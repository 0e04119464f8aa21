import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useToast } from '../../components';
import { useActions } from '../../data';
import type { WheelEdit } from '../../domain/wheel';
import { validateDraft } from '../../domain/wheelDraft';
import { useRunAction } from '../errors';
import type { EditorStore } from './editorStore';

interface SaveDraft {
  /** Null until the draft is stored. */
  savedWheelId: string | null;
  save(): void;
}

/** Without a `wheelId`, Save creates the wheel. */
export function useSaveDraft(store: EditorStore, wheelId: string | undefined): SaveDraft {
  const actions = useActions();
  const runAction = useRunAction();
  const showToast = useToast();
  const [savedWheelId, setSavedWheelId] = useState<string | null>(null);
  // Stays true after a success, so that a double tap cannot create a second wheel.
  const isSavingRef = useRef(false);

  async function writeWheel(edit: WheelEdit): Promise<string> {
    if (wheelId === undefined) {
      return (await actions.createWheel(edit, { sound: edit.sound, haptics: edit.haptics })).id;
    }
    await actions.saveWheel(wheelId, edit);
    return wheelId;
  }

  // Retry runs this again, so it reads the draft of that moment.
  async function saveDraft(): Promise<void> {
    if (isSavingRef.current) return;
    showToast(null);
    const validation = validateDraft(store.getState().draft);
    if ('invalidField' in validation) return store.revealInvalidField(validation.invalidField);
    Keyboard.dismiss();
    isSavingRef.current = true;
    try {
      setSavedWheelId(await writeWheel(validation.edit));
    } catch (error) {
      isSavingRef.current = false;
      throw error;
    }
  }

  return { savedWheelId, save: () => void runAction(saveDraft) };
}
