import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaywallHero } from '@/components/billing/PaywallHero';
import { PaywallLinks } from '@/components/billing/PaywallLinks';
import { PlanOption } from '@/components/billing/PlanOption';
import { ProBenefits } from '@/components/billing/ProBenefits';
import { StoreTransactionNotice } from '@/components/billing/StoreTransactionNotice';
import {
  Button,
  Column,
  IconButton,
  LightStatusBar,
  Notice,
  QueryView,
  Screen,
  SkeletonCards,
  Typography,
} from '@/components/ui';
import { useBillingPlans, useStoreTransaction } from '@/hooks/billing';
import { useCloseWithResult } from '@/hooks/screenResult';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { paywallResults } from '@/hooks/useProGate';
import type { ScreenProps } from '@/navigation/types';
import type { BillingPlan } from '@/services/device/billing';
import { spacing, ThemeContext, themes } from '@/theme';

// In a shorter window the plans would be below the fold, so they come before the benefits.
const MIN_HEIGHT_WITH_PLANS_LAST = 700;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_WITH_PLANS_LAST;
  const { isPro } = useCurrentUser();
  const plansQuery = useBillingPlans();
  const transaction = useStoreTransaction();
  const [chosenPlanId, setChosenPlanId] = useState<string | null>(null);
  const closeWithResult = useCloseWithResult(paywallResults, route.params.requestId);

  const resumeAction = useEffectEvent(() => closeWithResult('unlocked'));
  useEffect(() => {
    if (isPro) resumeAction();
  }, [isPro]);

  const selectedPlan = plansQuery.data?.find(({ id }) => id === chosenPlanId) ?? plansQuery.data?.at(0);

  function renderPlans(plans: BillingPlan[]): ReactNode {
    if (plans.length === 0) {
      return (
        <Notice
          tone="primary"
          icon="storefront-outline"
          title="Pro isn’t on sale yet"
          message="Clubs, events and live drives stay free."
        />
      );
    }
    return plans.map((plan) => (
      <PlanOption
        key={plan.id}
        plan={plan}
        isSelected={plan === selectedPlan}
        onSelect={() => setChosenPlanId(plan.id)}
      />
    ));
  }

  return (
    <ThemeContext value={themes.dark}>
      <Screen isFullBleed>
        <LightStatusBar />
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <PaywallHero reason={route.params.reason} />
          <Column gap="md" style={styles.offer}>
            {!isShortWindow && <ProBenefits />}
            <QueryView query={plansQuery} skeleton={<SkeletonCards count={2} thumbnailSize={38} />}>
              {renderPlans}
            </QueryView>
            {isShortWindow && <ProBenefits />}
          </Column>
        </ScrollView>
        <Column gap="sm" style={[styles.footer, { paddingBottom: bottom }]}>
          <StoreTransactionNotice transaction={transaction} />
          {selectedPlan && (
            <Typography variant="caption" color="neutral" isCentered>
              {selectedPlan.price} a {selectedPlan.period}, until you cancel
            </Typography>
          )}
          {selectedPlan === undefined ? (
            <Button label="Not now" variant="secondary" isDisabled={plansQuery.isPending} onPress={navigation.goBack} />
          ) : (
            <Button
              label="Continue"
              variant="gradient"
              isLoading={transaction.isPending}
              onPress={() => transaction.mutate({ type: 'purchase', planId: selectedPlan.id })}
            />
          )}
          <PaywallLinks transaction={transaction} />
        </Column>
        <IconButton
          icon="close"
          label="Close"
          variant="scrim"
          style={[styles.close, { top }]}
          onPress={navigation.goBack}
        />
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  offer: { padding: spacing.lg, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  close: { position: 'absolute', left: spacing.lg, marginTop: 6 },
});
