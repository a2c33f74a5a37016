import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { CueType } from '@/domain/guidance/cues';
import { fixedColors } from '@/theme';

interface CueShape {
  path: string;
  /** The road that is not taken. */
  secondaryPath?: string;
  isMirrored?: boolean;
}

// Drawn in a 24×24 box for a turn to the right. Ionicons has no junction arrows.
const straight: CueShape = { path: 'M12 21V4M6.5 9L12 3.5L17.5 9' };
const slight: CueShape = { path: 'M8 21V14.5Q8 13 9 12L17 4M10.5 4H17V10.5' };
const turn: CueShape = { path: 'M5 21V13Q5 9 9 9H20M15 4L20 9L15 14' };
const sharp: CueShape = { path: 'M5 21V6Q5 3 7.5 5.5L19 17M19 10.5V17H12.5' };
const fork: CueShape = { path: 'M11 21V15Q11 12 13 10L19 4M13.5 4H19V9.5', secondaryPath: 'M11 15Q11 12 9 10L4 5' };
const bend: CueShape = { path: 'M5 21Q5 8 20 8M15.5 3.5L20 8L15.5 12.5' };
const hairpin: CueShape = { path: 'M5 21V9A5.5 5.5 0 0 1 16 9V19M11.5 15L16 19.5L20.5 15' };

const shapesByType: Record<CueType, CueShape> = {
  depart: straight,
  straight,
  slightRight: slight,
  slightLeft: { ...slight, isMirrored: true },
  right: turn,
  left: { ...turn, isMirrored: true },
  sharpRight: sharp,
  sharpLeft: { ...sharp, isMirrored: true },
  keepRight: fork,
  keepLeft: { ...fork, isMirrored: true },
  bendRight: bend,
  bendLeft: { ...bend, isMirrored: true },
  hairpinRight: hairpin,
  hairpinLeft: { ...hairpin, isMirrored: true },
  roundabout: {
    path: 'M12 22V16A4.5 4.5 0 0 0 12 7A4.5 4.5 0 0 0 12 16',
    secondaryPath: 'M12 7V2.5M7.5 11.5H3M16.5 11.5H21',
  },
  arrive: { path: 'M6 21V4H19L16 8.5L19 13H6' },
};

export function CueIcon({ type, size }: { type: CueType; size: number }): ReactNode {
  const { path, secondaryPath, isMirrored } = shapesByType[type];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G
        transform={isMirrored ? 'matrix(-1 0 0 1 24 0)' : undefined}
        fill="none"
        stroke={fixedColors.white}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {secondaryPath !== undefined && <Path d={secondaryPath} strokeOpacity={0.4} />}
        <Path d={path} />
      </G>
    </Svg>
  );
}
