import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Section, Surface, Text, useWindowLayout, type IconName } from '../../components';
import { createStylesHook, useTheme } from '../../theme';
import { ColumnsPage } from './ColumnsPage';
import { OddsExample } from './OddsExample';

interface Fact {
  icon: IconName;
  title: string;
  text: string;
}

const SPIN_FACTS: readonly Fact[] = [
  {
    icon: 'ticket-outline',
    title: 'Options get tickets',
    text: 'In fair mode each option gets one. In weighted mode, twice the weight gets twice the tickets. An option that is turned off, removed as a winner or at its win limit gets none.',
  },
  {
    icon: 'dice-multiple-outline',
    title: 'One ticket is drawn',
    text: "The device's secure random generator picks it, and every ticket is equally likely. The flick, the speed and the starting position make no difference.",
  },
  {
    icon: 'content-save-check-outline',
    title: 'The result is saved first',
    text: "It is stored before the spin begins, so closing the app mid-spin can't change or cancel it.",
  },
  {
    icon: 'target',
    title: 'The wheel stops on the winner',
    text: "It always rests inside the winner's segment, never on a line.",
  },
];

const WHEEL_FACTS: readonly Fact[] = [
  {
    icon: 'chart-pie',
    title: 'Size shows the chance',
    text: "Unless odds are hidden, a segment's size follows its chance. A very thin one is widened to stay visible. One that is greyed out can't win.",
  },
  {
    icon: 'eye-off-outline',
    title: 'Odds can be hidden',
    text: 'Every segment then looks the same size, but weights still count. On a weighted wheel, equal segments can have very different chances.',
  },
  {
    icon: 'history',
    title: 'Every draw is recorded',
    text: "Spinning again keeps the draw, and a win that is put back stays in History, marked as returned. An export shows each winner's real chance. The host can also clear the history.",
  },
];

function FactCard({ facts }: { facts: readonly Fact[] }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Surface style={styles.card}>
      {facts.map(({ icon, title, text }) => (
        <View key={title} style={styles.fact}>
          <View style={styles.badge}>
            <Icon name={icon} color={colors.accent} />
          </View>
          <View style={styles.texts}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text tone="muted">{text}</Text>
          </View>
        </View>
      ))}
    </Surface>
  );
}

/** Describes domain/selection, segments and spinPlan to an audience, and must change with them. */
export function FairnessGuide(): ReactNode {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  return (
    <ColumnsPage
      bottomInset={insets.bottom}
      header={
        <View style={styles.intro}>
          <Text role="heading" variant={isTablet ? 'hero' : 'title'} tone="accent" centered>
            Picked at random
          </Text>
          <Text tone="muted" centered>
            The wheel only reveals the winner.
          </Text>
        </View>
      }
      firstColumn={
        <Section title="At every spin">
          <FactCard facts={SPIN_FACTS} />
        </Section>
      }
      secondColumn={
        <Section title="What you can see">
          <OddsExample />
          <FactCard facts={WHEEL_FACTS} />
        </Section>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  intro: { gap: spacing.xs, paddingTop: spacing.sm },
  card: { gap: spacing.xl },
  fact: { flexDirection: 'row', gap: spacing.md },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1, gap: spacing.xs, paddingTop: 6 },
}));
