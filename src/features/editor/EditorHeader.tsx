import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button, Header } from '../../components';
import { formatCount } from '../../domain/text';
import type { Wheel } from '../../domain/wheel';
import { areDraftsEqual } from '../../domain/wheelDraft';
import type { EditorStore } from './editorStore';
import { useDiscardGuard } from './useDiscardGuard';
import { useSaveDraft } from './useSaveDraft';

interface EditorHeaderProps {
  store: EditorStore;
  wheel?: Wheel;
  onBack(): void;
  onSaved(wheelId: string): void;
}

export function EditorHeader({ store, wheel, onBack, onSaved }: EditorHeaderProps): ReactNode {
  const name = useStore(store, ({ preview }) => preview.name.trim());
  const optionCount = useStore(store, ({ preview }) => preview.options.length);
  const isChanged = useStore(store, (state) => !areDraftsEqual(state.draft, state.initialDraft));
  const { savedWheelId, save } = useSaveDraft(store, wheel?.id);

  useDiscardGuard(isChanged && savedWheelId === null);
  // The Editor closes from an effect, because the guard must have rendered as off by then.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedWheelId !== null) handleSaved(savedWheelId);
  }, [savedWheelId]);

  return (
    <Header
      title={name || 'Untitled wheel'}
      subtitle={formatCount(optionCount, 'option')}
      onBack={onBack}
      action={
        !wheel?.locked && <Button variant="primary" size="small" label="Save" onPress={save} />
      }
    />
  );
}
