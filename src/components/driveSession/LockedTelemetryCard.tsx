import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Button, Card, CARD_PADDING, Column, Pill, Row, Typography } from '@/components/ui';
import { useProGate } from '@/hooks/useProGate';
import { fixedColors } from '@/theme';
import { gForceColors, speedBandColors } from '@/theme/telemetryColors';

const ARTWORK_HEIGHT = 116;

// Consecutive parts of a winding road, one for each of speedBandColors.
const roadPaths = [
  'M142 88C124 88 124 60 144 58',
  'M144 58C168 56 150 26 178 26',
  'M178 26C206 26 196 64 214 80',
  'M214 80C230 94 250 86 256 64',
  'M256 64C261 44 274 32 296 30',
];

function TelemetryArtwork(): ReactNode {
  return (
    <Svg width="100%" height={ARTWORK_HEIGHT} viewBox={`0 0 320 ${ARTWORK_HEIGHT}`}>
      <G fill="none" strokeLinecap="round">
        {[14, 28, 42].map((radius) => (
          <Circle key={radius} cx={62} cy={58} r={radius} stroke={fixedColors.whiteOverlay} />
        ))}
        <Path d="M20 58H104M62 16V100" stroke={fixedColors.whiteOverlay} />
        <Path
          d="M54 42C34 52 38 78 60 82S92 66 86 48"
          stroke={gForceColors.lateral}
          strokeWidth={5}
          strokeDasharray="0.1 9"
        />
        {roadPaths.map((path, index) => (
          <Path key={path} d={path} stroke={speedBandColors[index]} strokeWidth={6} />
        ))}
      </G>
      <Circle cx={86} cy={48} r={6} fill={fixedColors.routeTeal} stroke={fixedColors.white} strokeWidth={2} />
    </Svg>
  );
}

export function LockedTelemetryCard(): ReactNode {
  const runWithPro = useProGate();
  return (
    <Card isFlush>
      <View aria-hidden style={styles.artwork}>
        <TelemetryArtwork />
      </View>
      <Column gap="sm" style={styles.content}>
        <Row gap="sm">
          <Typography role="heading" variant="section" style={styles.title}>
            G-force and speed heatmap
          </Typography>
          <Pill label="Pro" tone="purple" icon="lock-closed" />
        </Row>
        <Typography variant="secondary" color="neutral">
          See how you braked, turned and pulled away in every corner. It’s already recorded for this drive.
        </Typography>
        <Button label="Unlock with Pro" size="compact" onPress={() => void runWithPro('telemetry')} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { backgroundColor: fixedColors.navy },
  content: { padding: CARD_PADDING },
  title: { flex: 1 },
});
