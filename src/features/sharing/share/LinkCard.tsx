import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner, Button, FieldError, Surface, Text } from '../../../components';
import type { SharePayload } from '../../../domain/sharePayload';
import type { Wheel } from '../../../domain/wheel';
import type { ShareService } from '../../../services/ShareService';
import { createStylesHook } from '../../../theme';
import { LINK_OFFLINE_MESSAGE } from '../messages';
import { LinkDetails } from './LinkDetails';
import { useShareLink } from './useShareLink';

interface LinkCardProps {
  share: ShareService;
  wheel: Wheel;
  payload: SharePayload;
  isOffline: boolean;
}

export function LinkCard({ share, wheel, payload, isOffline }: LinkCardProps): ReactNode {
  const styles = useStyles();
  const { link, isChecking, isPublishing, hasFailed, createLink } = useShareLink(
    share,
    wheel,
    payload,
  );
  if (isOffline) return <Banner icon="wifi-off" title={LINK_OFFLINE_MESSAGE} />;
  if (isChecking) return null;
  if (link) {
    return (
      <Surface style={styles.card}>
        <LinkDetails link={link} shareOrigin={share.origin} />
      </Surface>
    );
  }
  return (
    <Surface style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          Link and short code
        </Text>
        <Text variant="caption" tone="muted">
          Uploads the wheel’s name, options and settings for anyone with the link. Deleted after one
          year.
        </Text>
      </View>
      {hasFailed && <FieldError message={LINK_OFFLINE_MESSAGE} />}
      <Button
        variant="primary"
        icon="link-variant"
        label="Create link"
        isBusy={isPublishing}
        onPress={createLink}
      />
    </Surface>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { gap: spacing.md },
  texts: { gap: spacing.xs },
}));
