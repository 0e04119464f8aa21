import { createStylesHook } from '../../theme';

/** The frame that wheel cards and template cards share. */
export const useCardStyles = createStylesHook(({ colors, radius, shadow }) => ({
  card: {
    padding: 6,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  picture: { overflow: 'hidden', borderRadius: radius.md },
}));
