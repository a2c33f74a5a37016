import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { ProBenefits } from '@/components/billing/ProBenefits';
import { StoreTransactionNotice } from '@/components/billing/StoreTransactionNotice';
import { Button, Card, ListRow, Notice, Pill, RowGroup, ScrollScreen, SectionHeader } from '@/components/ui';
import type { Subscription } from '@/domain/apiTypes';
import { useStoreTransaction, useSubscription } from '@/hooks/billing';
import { useRouteGenerationQuota } from '@/hooks/routeGeneration';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useProGate } from '@/hooks/useProGate';
import { showErrorToast } from '@/services/feedback';
import { formatCount } from '@/utils/text';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

function describeProPeriod(subscription: Subscription | undefined): string {
  if (!subscription?.expiresAt) return 'Everything is unlocked';
  return `${subscription.planId ? 'Paid' : 'Yours'} until ${dayjs(subscription.expiresAt).format('D MMMM YYYY')}`;
}

export function SubscriptionScreen(): ReactNode {
  const { isPro } = useCurrentUser();
  const { data: subscription, isLoadingError, refetch } = useSubscription();
  const quota = useRouteGenerationQuota().data;
  const transaction = useStoreTransaction();
  const runWithPro = useProGate();

  return (
    <ScrollScreen
      title="Subscription"
      onRefresh={refetch}
      footer={!isPro && <Button label="Get Camber Pro" variant="gradient" onPress={() => runWithPro(null)} />}
    >
      <RowGroup>
        {isPro ? (
          <ListRow
            icon="star"
            tone="warning"
            title="Camber Pro"
            subtitle={describeProPeriod(subscription)}
            trailing={<Pill label="Active" tone="success" />}
          />
        ) : (
          <ListRow icon="car-sport-outline" title="Free plan" subtitle="3 routes a week · 1 offline map" />
        )}
        {!isPro && quota && (
          <ListRow
            icon="git-branch-outline"
            tone="success"
            title={`${formatCount(quota.remainingCount, 'generation')} left`}
            subtitle={`Resets on ${dayjs(quota.resetsAt).format('dddd D MMMM')}`}
          />
        )}
        {subscription?.planId !== undefined && (
          <ListRow
            icon="card-outline"
            title="Change or cancel"
            subtitle="Opens your store account"
            onPress={() => Linking.openURL(STORE_SUBSCRIPTIONS_URL).catch(showErrorToast)}
          />
        )}
      </RowGroup>
      {isLoadingError && (
        <Notice
          tone="error"
          message="Couldn’t load your plan’s details."
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      <SectionHeader title={isPro ? 'Included' : 'With Camber Pro'} />
      <Card>
        <ProBenefits />
      </Card>
      <StoreTransactionNotice transaction={transaction} />
      <Button
        label="Restore purchases"
        variant="text"
        isLoading={transaction.isPending}
        onPress={() => transaction.mutate({ type: 'restore' })}
      />
    </ScrollScreen>
  );
}
