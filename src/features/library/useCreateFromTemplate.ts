import { useRef } from 'react';

import { useActions } from '../../data';
import { createTemplateContent, type Template } from '../../domain/templates';
import { useTheme } from '../../theme';
import { useRunAction } from '../errors';

/**
 * Returns a function that saves a template as a wheel in the current theme. It creates at most one
 * wheel while the caller is mounted, so a double tap cannot create two.
 */
export function useCreateFromTemplate(
  onCreated: (wheelId: string) => void,
): (template: Template) => void {
  const actions = useActions();
  const runAction = useRunAction();
  const theme = useTheme();
  const hasStartedRef = useRef(false);

  async function createWheel(template: Template): Promise<void> {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    try {
      const wheel = await actions.createWheel(createTemplateContent(template, theme));
      onCreated(wheel.id);
    } catch (error) {
      hasStartedRef.current = false;
      throw error;
    }
  }

  return (template) => void runAction(() => createWheel(template));
}
