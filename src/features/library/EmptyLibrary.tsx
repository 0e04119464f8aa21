import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Backdrop,
  Chip,
  COMPACT_FONT_SCALE,
  Text,
  useElementSize,
  useWindowLayout,
} from '../../components';
import { TEMPLATES, type TemplateSource } from '../../domain/templates';
import { createStylesHook, useTheme } from '../../theme';
import { StorageBanner } from '../errors';
import { WheelThumbnail } from '../wheel';
import { computeTemplateSegments } from './templateSegments';
import { useCreateFromTemplate } from './useCreateFromTemplate';

/** The illustration has one segment for each template. */
const ILLUSTRATION: TemplateSource = {
  name: 'Templates',
  settings: { style: 'pegboard', durationSec: 5 },
  options: TEMPLATES.map(({ name, icon }) => ({ name, icon })),
};
const WHEEL_SIZE = { min: 72, max: 440 };
const WHEEL_CENTERS = {
  phone: { x: 0.5, y: 0.36 },
  tablet: { x: 0.5, y: 0.45 },
  landscape: { x: 0.27, y: 0.54 },
};
/** Fits the longest template name at the default text size. */
const MIN_CHIP_WIDTH = 138;

export function EmptyLibraryBackdrop(): ReactNode {
  const { isLandscape, isTablet } = useWindowLayout();
  const portraitCenter = isTablet ? WHEEL_CENTERS.tablet : WHEEL_CENTERS.phone;
  return <Backdrop focus={isLandscape ? WHEEL_CENTERS.landscape : portraitCenter} />;
}

/** The home screen before any wheel is saved. */
export function EmptyLibrary({ onCreated }: { onCreated(wheelId: string): void }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { isLandscape, isShort, isTablet } = useWindowLayout();
  const createFromTemplate = useCreateFromTemplate(onCreated);
  const [stageSize, handleStageLayout] = useElementSize();
  const segments = useMemo(() => computeTemplateSegments(ILLUSTRATION, theme), [theme]);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StorageBanner />
      <View style={[styles.body, isShort && styles.shortBody, isLandscape && styles.landscapeBody]}>
        <View
          onLayout={handleStageLayout}
          style={[styles.stage, isLandscape ? styles.sideStage : styles.topStage]}
        >
          {stageSize && (
            <View style={styles.wheel}>
              <WheelThumbnail
                size={Math.min(stageSize.width, stageSize.height, WHEEL_SIZE.max)}
                segments={segments}
                wheelStyle={ILLUSTRATION.settings.style}
                showsIcons
              />
            </View>
          )}
        </View>
        <View style={[styles.invitation, isLandscape ? styles.sideInvitation : styles.fullWidth]}>
          <Text
            role="heading"
            variant={isTablet ? 'hero' : 'title'}
            centered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            No wheels yet
          </Text>
          <Text tone="muted" centered>
            Pick a template and spin in seconds.
          </Text>
          <View style={styles.chips}>
            {TEMPLATES.map((template) => (
              <Chip
                key={template.name}
                label={template.name}
                icon={template.icon}
                onPress={() => createFromTemplate(template)}
                style={[styles.chip, { flexBasis: MIN_CHIP_WIDTH * Math.max(1, fontScale) }]}
              />
            ))}
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  shortBody: { gap: spacing.sm, paddingVertical: spacing.xs },
  landscapeBody: { flexDirection: 'row', gap: spacing.xl },
  stage: { flexGrow: 1, minHeight: WHEEL_SIZE.min },
  topStage: { maxHeight: WHEEL_SIZE.max },
  sideStage: { flexBasis: 0, maxWidth: 520 },
  // The wheel is out of the flow, so that its size follows the stage and never the reverse.
  wheel: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  invitation: { alignSelf: 'center', gap: spacing.xs, maxWidth: 460 },
  fullWidth: { width: '100%' },
  sideInvitation: { width: '61%' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  chip: { flexGrow: 1, flexShrink: 1 },
}));
