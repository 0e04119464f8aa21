import { useKeepAwake } from 'expo-keep-awake';
import { useNetworkState } from 'expo-network';
import { useMemo, type ReactNode } from 'react';

import { Banner, Button } from '../../../components';
import { createQrTexts } from '../../../domain/qrParts';
import { encodeInlineCode } from '../../../domain/shareCodec';
import type { SharePayload } from '../../../domain/sharePayload';
import type { Wheel } from '../../../domain/wheel';
import { useServices } from '../../../services/Services';
import { ButtonRow } from '../ButtonRow';
import { FigureLayout } from '../FigureLayout';
import { LinkCard } from './LinkCard';
import { PartControls } from './PartControls';
import { QrCard } from './QrCard';
import { ScanHint } from './ScanHint';
import { ShareImageButton } from './ShareImageButton';
import { useCopyText } from './useCopyText';
import { usePartCycle } from './usePartCycle';

/** The full width of the narrowest phone, which gives a module at least 2.5 pt. */
const MIN_QR_SIZE = 288;

export function ShareOptions({
  wheel,
  payload,
}: {
  wheel: Wheel;
  payload: SharePayload;
}): ReactNode {
  // One cycle of the parts can outlast a 30 s screen timeout. Deactivation rejects when Android has
  // already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { share } = useServices();
  const isOffline = useNetworkState().isConnected === false;
  const copyText = useCopyText();
  const inlineCode = useMemo(() => encodeInlineCode(payload), [payload]);
  const qrTexts = useMemo(() => createQrTexts(inlineCode), [inlineCode]);
  const cycle = usePartCycle(qrTexts.length);
  const hasParts = cycle.count > 1;
  const qrLabel = hasParts ? `QR code, part ${cycle.index + 1} of ${cycle.count}` : 'QR code';

  return (
    <FigureLayout
      heightFraction={0.52}
      minFigureSize={MIN_QR_SIZE}
      renderFigure={(size) => (
        <QrCard text={qrTexts[cycle.index] ?? ''} label={qrLabel} size={size} />
      )}
    >
      {hasParts && <PartControls {...cycle} />}
      <ScanHint payload={payload} hasParts={hasParts} />
      {payload.hiddenOdds && (
        <Banner
          icon="eye-outline"
          title="The recipient will see the weights"
          message="They show in the Editor, but not on a spin."
        />
      )}
      <ButtonRow>
        <Button
          icon="content-copy"
          label="Copy code"
          onPress={() => copyText(inlineCode, 'Code copied')}
        />
        <ShareImageButton
          wheelName={payload.name}
          qrTexts={qrTexts}
          isPrimary={!share || isOffline}
        />
      </ButtonRow>
      {share && <LinkCard share={share} wheel={wheel} payload={payload} isOffline={isOffline} />}
    </FigureLayout>
  );
}
