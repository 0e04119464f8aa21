import type { LockGrant } from '../../data';
import type { Wheel } from '../../domain/wheel';

export interface PromptProps {
  wheel: Wheel;
  actionLabel: string;
  visible: boolean;
  /** `grant` is null unless the user has authorized the action. */
  onClose(grant: LockGrant | null): void;
}
