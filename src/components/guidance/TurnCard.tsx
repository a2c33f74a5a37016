import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Typography } from '@/components/ui';
import type { Cue } from '@/domain/guidance/cues';
import type { Instruction } from '@/domain/guidance/instruction';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { useGuidanceStore } from '@/store/guidance.store';
import { fixedColors, floatingShadow, radii, spacing, useTheme } from '@/theme';
import { describeCue, describeCueAction, describeDirection } from '@/utils/guidanceText';
import { capitalizeText } from '@/utils/text';
import { formatDistanceInUnit, type DistanceUnit } from '@/utils/units';
import { CueIcon } from './CueIcon';

const ICON_SIZE = 46;

interface TurnCardContent {
  icon: ReactNode;
  headline: string;
  detail: string;
  fillColor?: string;
  nextCue?: Cue;
}

function buildContent(instruction: Instruction | null, routeName: string, unit: DistanceUnit): TurnCardContent {
  if (!instruction) {
    return { icon: <Icon name="locate" color="white" size={ICON_SIZE} />, headline: 'Finding you', detail: routeName };
  }
  if (instruction.kind === 'arrived') {
    const icon = <CueIcon type="arrive" size={ICON_SIZE} />;
    return { icon, headline: 'Finished', detail: routeName, fillColor: fixedColors.successFill };
  }
  const distance = formatDistanceInUnit(instruction.distanceM / 1000, unit);
  if (instruction.kind === 'cue') {
    const { cue, nextCue } = instruction;
    const icon = <CueIcon type={cue.type} size={ICON_SIZE} />;
    return { icon, headline: distance, detail: capitalizeText(describeCue(cue)), nextCue };
  }
  const icon = (
    <View style={{ transform: [{ rotate: `${Math.round(instruction.turnDeg ?? instruction.bearingDeg)}deg` }] }}>
      <CueIcon type="straight" size={ICON_SIZE} />
    </View>
  );
  const direction = describeDirection(instruction);
  if (instruction.kind === 'approach') return { icon, headline: distance, detail: `The route starts ${direction}` };
  return { icon, headline: 'Off route', detail: `Rejoin ${distance} ${direction}`, fillColor: fixedColors.warningFill };
}

/** The next turn of the route that guidance follows, and the one after it. */
export function TurnCard({ showsNextCue = true }: { showsNextCue?: boolean }): ReactNode {
  const guidance = useGuidanceStore((state) => state.guidance);
  const unit = useDistanceUnit();
  const { colors } = useTheme();
  if (!guidance) return null;

  const { icon, headline, detail, fillColor, nextCue } = buildContent(guidance.instruction, guidance.route.name, unit);
  return (
    <View accessible testID="turnCard" style={[styles.card, { backgroundColor: fillColor ?? colors.primaryFill }]}>
      <Row gap="lg" style={styles.main}>
        {icon}
        <Column isFlexible>
          <Typography variant="drivingFigure" color="white" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {headline}
          </Typography>
          <Typography variant="section" color="white" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {detail}
          </Typography>
        </Column>
      </Row>
      {showsNextCue && nextCue && (
        <Row gap="sm" style={styles.nextCue}>
          <CueIcon type={nextCue.type} size={18} />
          <Typography variant="rowTitle" color="white" numberOfLines={1} style={styles.nextCueText}>
            Then {describeCueAction(nextCue)}
          </Typography>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.dialog, overflow: 'hidden', boxShadow: floatingShadow },
  main: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  nextCue: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: fixedColors.scrim },
  nextCueText: { flex: 1 },
});
