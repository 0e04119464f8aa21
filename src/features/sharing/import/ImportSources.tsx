import { type ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { Banner, Button, Section, useWindowLayout } from '../../../components';
import { createStylesHook } from '../../../theme';
import { ButtonRow } from '../ButtonRow';
import { FigureLayout } from '../FigureLayout';
import { useExclusiveTask } from '../useExclusiveTask';
import { CodeField } from './CodeField';
import { describeProblem, type ImportProblem } from './importProblems';
import type { ImportSession } from './importSession';
import { Note } from './Note';
import { ScanProgress } from './ScanProgress';
import { useAnnouncement } from './useAnnouncement';
import { Viewfinder } from './Viewfinder';

function ProblemBanner({ problem }: { problem: ImportProblem }): ReactNode {
  const { title, message } = describeProblem(problem);
  useAnnouncement(`${title}. ${message}`);
  return <Banner tone="danger" icon="alert-circle" title={title} message={message} />;
}

function CameraButton({
  session,
  isPrimary,
}: {
  session: ImportSession;
  isPrimary: boolean;
}): ReactNode {
  const { camera, startCamera, stopCamera } = session;
  if (camera === 'on')
    return (
      <Button
        icon="close"
        label="Stop"
        aria-label="Stop camera"
        onPress={() => stopCamera('off')}
      />
    );
  if (camera === 'off')
    return (
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        icon="qrcode-scan"
        label="Scan QR"
        onPress={startCamera}
      />
    );
  if (camera !== 'blocked')
    return <Button icon="camera-outline" label="Try again" onPress={startCamera} />;

  function openSettings(): void {
    // Scan QR is offered again when the user returns.
    stopCamera('off');
    void Linking.openSettings();
  }
  return <Button icon="cog-outline" label="Settings" onPress={openSettings} />;
}

/** The camera, the image picker and the code field. */
export function ImportSources({ session }: { session: ImportSession }): ReactNode {
  const { camera, partialCode, failure, pickImages } = session;
  const [isPicking, runExclusive] = useExclusiveTask();
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const isCameraAvailable = camera === 'off' || camera === 'on';
  const offersCropping = partialCode?.source === 'image';
  return (
    <FigureLayout
      heightFraction={isShort || offersCropping ? 0.46 : 0.56}
      renderFigure={(size) => <Viewfinder session={session} size={size} />}
    >
      {partialCode && <ScanProgress {...partialCode} />}
      {failure && failure.source !== 'text' && <ProblemBanner problem={failure.problem} />}
      {offersCropping && (
        <Button
          variant="primary"
          icon="crop"
          label="Crop image"
          isBusy={isPicking}
          onPress={() => runExclusive(() => pickImages({ allowsCropping: true }))}
        />
      )}
      <ButtonRow>
        <CameraButton session={session} isPrimary={!offersCropping} />
        <Button
          variant={isCameraAvailable || offersCropping ? 'secondary' : 'primary'}
          icon="image-outline"
          label="Pick image"
          isBusy={isPicking}
          onPress={() => runExclusive(() => pickImages({ allowsCropping: false }))}
        />
      </ButtonRow>
      <View style={styles.codeSection}>
        <Section title="Code or link">
          {failure?.source === 'text' && <ProblemBanner problem={failure.problem} />}
          <CodeField session={session} />
        </Section>
      </View>
      <Note icon="eye-outline" text="You see a preview before anything is saved." />
    </FigureLayout>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  codeSection: { marginTop: spacing.sm },
}));
