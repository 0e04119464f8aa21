import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Linking, View } from 'react-native';

import { Banner, Button, Section, Text, useWindowLayout } from '../../../components';
import type { PartChunks } from '../../../domain/qrParts';
import { createStylesHook } from '../../../theme';
import { ButtonRow } from '../ButtonRow';
import { FigureLayout } from '../FigureLayout';
import { PartProgress } from '../PartProgress';
import { useExclusiveTask } from '../useExclusiveTask';
import { CodeField } from './CodeField';
import { describeProblem, type ImportProblem } from './importProblems';
import type { ImportSession } from './importSession';
import { Note } from './Note';
import { Viewfinder } from './Viewfinder';

/** `aria-live` works only on Android, and someone who aims a camera is not reading the screen. */
function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}

function ProblemBanner({ problem }: { problem: ImportProblem }): ReactNode {
  const { title, message } = describeProblem(problem);
  useAnnouncement(`${title}. ${message}`);
  return <Banner tone="danger" icon="alert-circle" title={title} message={message} />;
}

function ScanProgress({ chunks }: { chunks: PartChunks }): ReactNode {
  const styles = useStyles();
  const filledParts = chunks.map((chunk) => chunk !== null);
  const summary = `${filledParts.filter(Boolean).length} of ${chunks.length} parts read`;
  useAnnouncement(summary);
  return (
    <View style={styles.progress}>
      <Text variant="bodyStrong">{summary}</Text>
      <PartProgress filledParts={filledParts} />
      <Text variant="caption" tone="muted">
        This wheel has several QR codes. Scan the rest in any order.
      </Text>
    </View>
  );
}

function CameraButton({ session }: { session: ImportSession }): ReactNode {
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
    return <Button variant="primary" icon="qrcode-scan" label="Scan QR" onPress={startCamera} />;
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
  const { camera, chunks, failure, pickImages } = session;
  const [isPicking, runExclusive] = useExclusiveTask();
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const isCameraAvailable = camera === 'off' || camera === 'on';
  return (
    <FigureLayout
      heightFraction={isShort ? 0.46 : 0.56}
      renderFigure={(size) => <Viewfinder session={session} size={size} />}
    >
      {chunks && <ScanProgress chunks={chunks} />}
      {failure && failure.source !== 'text' && <ProblemBanner problem={failure.problem} />}
      <ButtonRow>
        <CameraButton session={session} />
        <Button
          variant={isCameraAvailable ? 'secondary' : 'primary'}
          icon="image-outline"
          label="Pick image"
          isBusy={isPicking}
          onPress={() => runExclusive(pickImages)}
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
  progress: { gap: 6, paddingHorizontal: spacing.xs },
}));
