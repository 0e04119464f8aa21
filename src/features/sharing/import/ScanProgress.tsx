import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import { formatMissingParts } from '../../../domain/qrParts';
import { createStylesHook } from '../../../theme';
import { PartProgress } from '../PartProgress';
import type { PartialCode } from './importSession';
import { useAnnouncement } from './useAnnouncement';

const CAMERA_HINT = 'Scan the rest one at a time, in any order.';
const IMAGE_HINT =
  'Tap Crop image, pick the image again and crop it around missing codes, with at most 10 codes in the frame. Or use other images or the camera.';

/** Which parts of a code have been read, and how to read the others. */
export function ScanProgress({ chunks, source }: PartialCode): ReactNode {
  const styles = useStyles();
  const filledParts = chunks.map((chunk) => chunk !== null);
  const summary = `${filledParts.filter(Boolean).length} of ${chunks.length} parts read`;
  useAnnouncement(summary);
  return (
    <View style={styles.progress}>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{summary}</Text>
        <Text variant="captionStrong" tone="accent" style={styles.missingParts}>
          Missing: {formatMissingParts(chunks)}
        </Text>
      </View>
      <PartProgress filledParts={filledParts} />
      <Text variant="caption" tone="muted">
        {source === 'image' ? IMAGE_HINT : CAMERA_HINT}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  progress: { gap: 6, paddingHorizontal: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  missingParts: { flexShrink: 1 },
}));
