import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, COMPACT_FONT_SCALE, IconButton, Text } from '../../../components';
import { getLinkExpiry, getLinkUrl } from '../../../domain/shareLink';
import { formatShortCode } from '../../../domain/shortCodeText';
import type { ShareLink } from '../../../domain/wheel';
import { useServices } from '../../../services/Services';
import { createStylesHook } from '../../../theme';
import { useRunAction } from '../../errors';
import { ButtonRow } from '../ButtonRow';
import { useExclusiveTask } from '../useExclusiveTask';
import { useCopyText } from './useCopyText';

const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function LinkDetails({
  link,
  shareOrigin,
}: {
  link: ShareLink;
  shareOrigin: string;
}): ReactNode {
  const styles = useStyles();
  const { shareSheet } = useServices();
  const runAction = useRunAction();
  const copyText = useCopyText();
  const [, runExclusive] = useExclusiveTask();
  const url = getLinkUrl(shareOrigin, link.code);
  return (
    <>
      <View aria-live="polite">
        <View style={styles.codeRow}>
          <View style={styles.texts}>
            <Text variant="overline" tone="muted">
              Short code
            </Text>
            <Text variant="hero" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.code}>
              {formatShortCode(link.code)}
            </Text>
          </View>
          <IconButton
            icon="content-copy"
            label="Copy short code"
            onPress={() => copyText(link.code, 'Short code copied')}
          />
        </View>
        <Text selectable variant="captionStrong" tone="accent">
          {url}
        </Text>
        <Text variant="caption" tone="muted">
          Kept for one year, until {dateFormat.format(getLinkExpiry(link))}.
        </Text>
      </View>
      <ButtonRow>
        <Button
          icon="link-variant"
          label="Copy link"
          onPress={() => copyText(url, 'Link copied')}
        />
        <Button
          variant="primary"
          icon="share-variant"
          label="Share link"
          onPress={() => runExclusive(() => runAction(() => shareSheet.shareText(url)))}
        />
      </ButtonRow>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  codeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  code: { fontSize: 28, lineHeight: 36, letterSpacing: 2 },
}));
