import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Subscription } from '@/domain/apiTypes';
import { getSubscription } from '@/services/api/billing';
import { transientQueryOptions } from '@/services/api/queryClient';
import { purchasePlan, restorePurchase, type PurchaseOutcome } from '@/services/billing/purchases';
import type { BillingPlan } from '@/services/device/billing';
import { showSuccessToast } from '@/services/feedback';
import { useCurrentUser } from './useCurrentUser';
import { useServices } from './useServices';

type StoreRequest = { type: 'purchase'; planId: string } | { type: 'restore' };

export type StoreTransaction = UseMutationResult<PurchaseOutcome, Error, StoreRequest>;

export function useBillingPlans(): UseQueryResult<BillingPlan[]> {
  const { device } = useServices();
  return useQuery({
    ...transientQueryOptions,
    queryKey: ['billing', 'plans'],
    queryFn: () => device.billing.getPlans(),
  });
}

export function useSubscription(): UseQueryResult<Subscription> {
  const { api } = useServices();
  return useQuery({ queryKey: ['billing', 'subscription'], queryFn: () => getSubscription(api) });
}

export function useStoreTransaction(): StoreTransaction {
  const services = useServices();
  return useMutation({
    mutationFn: (request) =>
      request.type === 'purchase' ? purchasePlan(services, request.planId) : restorePurchase(services),
    onSuccess(outcome) {
      if (outcome === 'purchased') showSuccessToast('Welcome to Camber Pro');
      if (outcome === 'restored') showSuccessToast('Camber Pro restored');
    },
    meta: { hasInlineError: true },
  });
}

/** Delivers a purchase that the server has not seen: one that was pending, or that was paid just as the signal dropped. */
export function usePurchaseRecovery(): void {
  const services = useServices();
  const { isPro } = useCurrentUser();
  useQuery({
    ...transientQueryOptions,
    queryKey: ['account', 'purchaseRecovery'],
    queryFn: async () => ((await services.device.billing.isPro()) ? restorePurchase(services) : null),
    enabled: !isPro,
  });
}
