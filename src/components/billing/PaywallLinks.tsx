import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Touchable, Typography } from '@/components/ui';
import type { StoreTransaction } from '@/hooks/billing';
import { useOpenServerPage } from '@/hooks/useOpenServerPage';
import { sizes } from '@/theme';

const legalPages = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

export function PaywallLinks({ transaction }: { transaction: StoreTransaction }): ReactNode {
  const openServerPage = useOpenServerPage();
  return (
    <Row gap="lg" style={styles.links}>
      <Touchable
        disabled={transaction.isPending}
        onPress={() => transaction.mutate({ type: 'restore' })}
        style={styles.link}
      >
        <Typography variant="label" color="primary">
          Restore purchases
        </Typography>
      </Touchable>
      {legalPages.map(({ label, path }) => (
        <Touchable key={path} role="link" onPress={() => openServerPage(path)} style={styles.link}>
          <Typography variant="secondary" color="neutral">
            {label}
          </Typography>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'center', rowGap: 0 },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
