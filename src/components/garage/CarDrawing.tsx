import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { fixedColors } from '@/theme';
import { carPartColors } from '@/theme/carColors';

const BODY_PATH =
  'M18 96C11 88 12 74 18 66L22 58C50 54 78 36 116 29C140 25 168 26 182 32C196 38 208 48 220 54C256 56 288 64 304 76C311 82 310 94 304 101L40 102Z';
const SPOKE_ANGLES_DEG = [0, 72, 144, 216, 288];

/** The side view of a coupé, for a car without a photo. */
export function CarDrawing({ paint }: { paint: string }): ReactNode {
  const gradientId = useId();
  const { shade, glass, tailLight } = carPartColors;
  return (
    <Svg viewBox="0 14 320 108" width="86%" height="86%">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={fixedColors.white} stopOpacity={0.28} />
          <Stop offset="0.5" stopColor={fixedColors.white} stopOpacity={0} />
          <Stop offset="0.55" stopColor={shade} stopOpacity={0} />
          <Stop offset="1" stopColor={shade} stopOpacity={0.32} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={162} cy={114} rx={150} ry={5} fill={shade} opacity={0.18} />
      <Path d={BODY_PATH} fill={paint} stroke={shade} strokeOpacity={0.15} />
      <Path d={BODY_PATH} fill={`url(#${gradientId})`} />
      <Path d="M86 53C104 40 124 33 152 33C172 33 184 38 204 55Z" fill={glass} />
      <Path d="M130 33l-5 22" stroke={paint} strokeWidth={4} />
      <Path d="M124 58c-2 14 2 28 10 35h70c4-10 4-24 2-34" fill="none" stroke={shade} opacity={0.2} />
      <Path d="M135 64h12" stroke={shade} strokeWidth={3} strokeLinecap="round" opacity={0.3} />
      <Path d="M282 69c8 2 15 5 19 10c-9 0-16-3-19-10" fill={fixedColors.white} />
      <Path d="M17 68h16l-4 6h-14z" fill={tailLight} />
      <Wheel centerX={74} />
      <Wheel centerX={248} />
    </Svg>
  );
}

function Wheel({ centerX }: { centerX: number }): ReactNode {
  const { shade, tyre, wheel, spoke } = carPartColors;
  return (
    <G transform={`translate(${centerX} 93)`}>
      <Circle cy={-1} r={25} fill={shade} />
      <Circle r={21} fill={tyre} />
      <Circle r={14.5} fill={wheel} stroke={spoke} strokeWidth={2} />
      {SPOKE_ANGLES_DEG.map((angleDeg) => (
        <Path key={angleDeg} d="M0 0v-14" stroke={spoke} strokeWidth={3.5} transform={`rotate(${angleDeg})`} />
      ))}
      <Circle r={3.5} fill={fixedColors.white} />
    </G>
  );
}
