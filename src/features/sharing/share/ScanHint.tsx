import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import type { SharePayload } from '../../../domain/sharePayload';
import { computeSegments } from '../../../domain/segments';
import { createStylesHook } from '../../../theme';
import { WheelThumbnail } from '../../wheel';
import { createSegmentSource } from '../createSegmentSource';

/** A picture of the wheel as the recipient gets it, and what the QR code holds. */
export function ScanHint({
  payload,
  hasParts,
}: {
  payload: SharePayload;
  hasParts: boolean;
}): ReactNode {
  const styles = useStyles();
  const segments = useMemo(() => computeSegments(createSegmentSource(payload)), [payload]);
  return (
    <View style={styles.row}>
      <WheelThumbnail size={56} segments={segments} wheelStyle={payload.style} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">
          {hasParts ? 'Scan every part, in any order' : 'Scan to get this wheel'}
        </Text>
        <Text variant="caption" tone="muted">
          Works without internet. Wins, history and the lock stay on this device.
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
