import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Typography } from '@/components/ui';

export function ChartHeading({ title, unit, readout }: { title: string; unit: string; readout?: string }): ReactNode {
  return (
    <Row gap="sm">
      <Typography variant="rowTitle" style={styles.title}>
        {title}
        <Typography variant="secondary" color="neutral">{` ${unit}`}</Typography>
      </Typography>
      <Typography variant="label" color="primary" isTabular>
        {readout}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
