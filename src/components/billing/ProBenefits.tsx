import type { ReactNode } from 'react';
import { Column, IconTile, Row, Typography, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

const benefits: { icon: IconName; tone: Tone; label: string }[] = [
  { icon: 'infinite', tone: 'primary', label: 'Unlimited curvy routes' },
  { icon: 'pulse', tone: 'success', label: 'G-force and speed heatmaps' },
  { icon: 'eye-off', tone: 'purple', label: 'Ghost Mode' },
  { icon: 'download', tone: 'warning', label: 'GPX export for your GPS device' },
  { icon: 'cloud-offline', tone: 'primary', label: '10 offline map regions' },
];

export function ProBenefits(): ReactNode {
  return (
    <Column gap="sm">
      {benefits.map(({ icon, tone, label }) => (
        <Row key={label} gap="md">
          <IconTile icon={icon} tone={tone} size={38} />
          <Column isFlexible>
            <Typography variant="rowTitle">{label}</Typography>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
