import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner, BottomSheet } from '../../../components';

const WIRELESS_STEPS =
  Platform.OS === 'ios'
    ? {
        title: 'With AirPlay',
        message: 'Open Control Center, tap Screen Mirroring and choose your TV.',
      }
    : {
        title: 'Without a cable',
        message: 'Open Quick Settings, tap Screen Cast or Smart View and choose your TV.',
      };

export function CastHelpSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose(): void;
}): ReactNode {
  return (
    <BottomSheet
      visible={visible}
      title="Show on a TV"
      subtitle="The wheel goes on the big screen, and your phone becomes the remote."
      onClose={onClose}
    >
      <Banner
        icon="video-input-hdmi"
        title="With a cable"
        message="Plug an HDMI adapter into your phone. Spinlight switches over by itself."
      />
      <Banner icon="cast" {...WIRELESS_STEPS} />
      <Banner
        icon="eye-outline"
        title="Stay in Spinlight"
        message="If you leave the app, the TV may mirror your phone, notifications included."
      />
    </BottomSheet>
  );
}
