import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, Text, useElementSize, useWindowLayout } from '../../components';
import { TEMPLATES } from '../../domain/templates';
import { createStylesHook, useTheme } from '../../theme';
import { StorageBanner } from '../errors';
import { WheelThumbnail } from '../wheel';
import { computeTemplateSegments } from './templateSegments';
import { useCreateFromTemplate } from './useCreateFromTemplate';

const PRIZE_TEMPLATE = TEMPLATES[5];
const WHEEL_SIZE = { min: 72, max: 440 };

/** The home screen before any wheel is saved. */
export function EmptyLibrary({ onCreated }: { onCreated(wheelId: string): void }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { isLandscape, isTablet } = useWindowLayout();
  const createFromTemplate = useCreateFromTemplate(onCreated);
  const [stageSize, handleStageLayout] = useElementSize();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StorageBanner />
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View onLayout={handleStageLayout} style={[styles.stage, isLandscape && styles.sideStage]}>
          {stageSize && (
            <View style={styles.wheel}>
              <WheelThumbnail
                size={Math.min(stageSize.width, stageSize.height, WHEEL_SIZE.max)}
                segments={computeTemplateSegments(PRIZE_TEMPLATE, theme)}
                wheelStyle={PRIZE_TEMPLATE.settings.style}
                showsIcons
              />
            </View>
          )}
        </View>
        <View style={[styles.invitation, isLandscape && styles.sideInvitation]}>
          <Text role="heading" variant={isTablet ? 'hero' : 'title'} centered>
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
              />
            ))}
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  landscapeBody: { flexDirection: 'row' },
  stage: { flexGrow: 1, minHeight: WHEEL_SIZE.min, maxHeight: WHEEL_SIZE.max },
  sideStage: { flexBasis: 0, maxHeight: '100%', maxWidth: WHEEL_SIZE.max },
  // The wheel is out of the flow, so that its size follows the stage and never the reverse.
  wheel: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  invitation: { alignSelf: 'center', gap: spacing.xs, maxWidth: 440 },
  sideInvitation: { flex: 1.5 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
}));
