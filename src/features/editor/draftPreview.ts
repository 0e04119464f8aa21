import { findDuplicateIds } from '../../domain/draftOptions';
import { computeProbabilities } from '../../domain/odds';
import {
  getOptionListError,
  resolveOptions,
  type ResolvedOption,
  type WheelDraft,
} from '../../domain/wheelDraft';

export interface PreviewOption extends ResolvedOption {
  probability: number;
  isDuplicate: boolean;
}

/** The draft as Spin would draw it, with the facts that depend on the whole list. */
export interface DraftPreview extends Omit<WheelDraft, 'options'> {
  options: readonly PreviewOption[];
  listError?: string;
}

export function createDraftPreview(draft: WheelDraft): DraftPreview {
  const options = resolveOptions(draft.options);
  const probabilities = computeProbabilities(options, draft.oddsMode);
  const duplicateIds = findDuplicateIds(options);
  return {
    ...draft,
    listError: getOptionListError(options),
    options: options.map((option, index) => ({
      ...option,
      probability: probabilities[index] ?? 0,
      isDuplicate: duplicateIds.has(option.id),
    })),
  };
}

export function findPreviewOption(preview: DraftPreview, id: string): PreviewOption | undefined {
  return preview.options.find((option) => option.id === id);
}

/** True when Remove winners stops an option before it reaches its Max wins. */
export function areMaxWinsOverridden({ removeWinners, options }: DraftPreview): boolean {
  return removeWinners && options.some(({ maxWins }) => maxWins !== null && maxWins > 1);
}
