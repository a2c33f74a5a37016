import type { ReactNode } from 'react';
import { Column, Icon, Touchable, Typography } from '@/components/ui';
import type { BillingPlan } from '@/services/device/billing';
import { createStyleHook, radii, spacing } from '@/theme';

const labelsByPeriod: Record<BillingPlan['period'], { title: string; subtitle: string }> = {
  year: { title: 'Yearly', subtitle: 'Renews once a year' },
  month: { title: 'Monthly', subtitle: 'Renews every month' },
};

interface PlanOptionProps {
  plan: BillingPlan;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isSelected, onSelect }: PlanOptionProps): ReactNode {
  const styles = useStyles();
  const { title, subtitle } = labelsByPeriod[plan.period];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'primary' : 'neutral'}
        size={24}
      />
      <Column isFlexible>
        <Typography variant="rowTitle">{title}</Typography>
        <Typography variant="secondary" color="neutral">
          {subtitle}
        </Typography>
      </Column>
      <Typography variant="section">{plan.price}</Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: tones.primary.text,
    backgroundColor: tones.primary.tint,
    boxShadow: `0 0 0 1px ${tones.primary.text}`,
  },
}));
