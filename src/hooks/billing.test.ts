import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { createElement, type PropsWithChildren } from 'react';
import { unavailableBilling, type BillingService } from '@/services/device/billing';
import { useAccountStore } from '@/store/account.store';
import { createTestAccount } from '@/testing/testAccount';
import { createFakeDevice, startServices } from '@/testing/testServices';
import { usePurchaseRecovery } from './billing';
import { CurrentUserContext } from './useCurrentUser';
import { ServicesContext } from './useServices';

/** Launches with a store that reports an active subscription, and returns whether the account then has Pro. */
async function recoverPurchase(receipt: string) {
  const account = await createTestAccount('Alex Morgan');
  const billing: BillingService = { ...unavailableBilling, isPro: async () => true, restore: async () => receipt };
  const services = await startServices({ ...createFakeDevice(), billing }, account);

  function Providers({ children }: PropsWithChildren) {
    const withUser = createElement(CurrentUserContext, { value: account.user }, children);
    const withQueries = createElement(QueryClientProvider, { client: services.queryClient }, withUser);
    return createElement(ServicesContext, { value: services }, withQueries);
  }

  renderHook(usePurchaseRecovery, { wrapper: Providers });
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0), { timeout: 15_000 });
  return useAccountStore.getState().user?.isPro;
}

it('delivers a purchase that completed while the app was closed', async () => {
  const receipt = JSON.stringify({ id: crypto.randomUUID(), planId: 'yearly', expiresAt: '2999-01-01T00:00:00Z' });

  expect(await recoverPurchase(receipt)).toBe(true);
});

it('gives no Pro for a receipt that the server refuses', async () => {
  expect(await recoverPurchase('unknown receipt')).toBe(false);
});
