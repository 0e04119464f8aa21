import { base64 } from '@scure/base';
import { useState, type ReactNode } from 'react';

import { Button, useShareAnchor } from '../../../components';
import { useServices } from '../../../services/Services';
import { useRunAction } from '../../errors';
import { useExclusiveTask } from '../useExclusiveTask';
import { QrPoster } from './QrPoster';

interface ShareImageButtonProps {
  wheelName: string;
  qrTexts: readonly string[];
  isPrimary: boolean;
}

interface PendingCapture {
  resolve(pngBase64: string): void;
  reject(error: Error): void;
}

/** Shares one PNG that holds every QR code of a wheel. */
export function ShareImageButton({
  wheelName,
  qrTexts,
  isPrimary,
}: ShareImageButtonProps): ReactNode {
  const { shareSheet } = useServices();
  const runAction = useRunAction();
  const { ref, measureAnchor } = useShareAnchor();
  const [isSharing, runExclusive] = useExclusiveTask();
  const [capture, setCapture] = useState<PendingCapture | null>(null);

  async function shareImage(): Promise<void> {
    // The spinner gets a frame before the slow render of the poster.
    await new Promise(requestAnimationFrame);
    const pngBase64 = await new Promise<string>((resolve, reject) =>
      setCapture({ resolve, reject }),
    ).finally(() => setCapture(null));
    const file = {
      name: 'spinlight-wheel.png',
      type: 'png',
      content: base64.decode(pngBase64),
    } as const;
    await shareSheet.shareFile(file, await measureAnchor());
  }

  return (
    <>
      <Button
        ref={ref}
        icon="qrcode"
        label="Share QR"
        variant={isPrimary ? 'primary' : 'secondary'}
        isBusy={isSharing}
        onPress={() => runExclusive(() => runAction(shareImage))}
      />
      {capture && (
        <QrPoster
          wheelName={wheelName}
          qrTexts={qrTexts}
          onCapture={capture.resolve}
          onError={capture.reject}
        />
      )}
    </>
  );
}
