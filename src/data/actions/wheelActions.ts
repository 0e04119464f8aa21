import { wheelEditSchema, type ShareLink, type Wheel, type WheelEdit } from '../../domain/wheel';
import { applyEdit, buildWheel, getCopyName, getImportName } from '../../domain/wheelChanges';
import type { WheelContent } from '../../domain/wheelContent';
import { getTimestamp, type ActionContext } from '../actionContext';
import type { LockGrant } from '../lockGuard';

export interface WheelActions {
  createWheel(content: WheelContent, feedback?: Pick<Wheel, 'sound' | 'haptics'>): Promise<Wheel>;
  importWheel(content: WheelContent): Promise<Wheel>;
  /** The copy is unlocked and has no wins. */
  duplicateWheel(wheelId: string, grant?: LockGrant): Promise<Wheel>;
  saveWheel(wheelId: string, edit: WheelEdit, grant?: LockGrant): Promise<void>;
  /** The wheel's draws stay in the history. */
  deleteWheel(wheelId: string, grant?: LockGrant): Promise<void>;
  saveShareLink(shareLink: ShareLink): Promise<void>;
}

export function createWheelActions(context: ActionContext): WheelActions {
  const { crypto, wheels, runChange, runProtectedChange } = context;

  async function addWheel(content: WheelContent, overrides: Partial<Wheel> = {}): Promise<Wheel> {
    const wheel = { ...buildWheel(content, crypto.createId, getTimestamp()), ...overrides };
    await wheels.write(wheel);
    return wheel;
  }

  return {
    createWheel: (content, feedback) => runChange(() => addWheel(content, feedback)),

    importWheel: (content) =>
      runChange(() =>
        addWheel(
          { ...content, name: getImportName(content.name, wheels.list()) },
          { imported: true },
        ),
      ),

    duplicateWheel: (wheelId, grant) =>
      runProtectedChange(wheelId, grant, (wheel) =>
        addWheel(wheel, {
          name: getCopyName(wheel.name),
          sound: wheel.sound,
          haptics: wheel.haptics,
        }),
      ),

    saveWheel: (wheelId, edit, grant) =>
      runProtectedChange(wheelId, grant, (wheel) =>
        wheels.write(applyEdit(wheel, wheelEditSchema.parse(edit), getTimestamp())),
      ),

    deleteWheel: (wheelId, grant) =>
      runProtectedChange(wheelId, grant, () => wheels.remove(wheelId)),

    saveShareLink: (shareLink) =>
      runChange(() => wheels.write({ ...wheels.get(shareLink.wheelId), shareLink })),
  };
}
