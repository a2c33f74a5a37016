import { useNavigation } from '@react-navigation/native';
import { getCurrentUser } from '@/services/api/account';
import { hasErrorStatus } from '@/services/api/client';
import { useAccountStore } from '@/store/account.store';
import { ScreenResults } from './screenResult';
import { useServices } from './useServices';

export type ProReason = 'routeQuota' | 'telemetry' | 'ghostMode' | 'gpxExport' | 'offlineMaps';

export const paywallResults = new ScreenResults<'unlocked'>();

/**
 * Returns a function that runs action at once for a Pro user, and otherwise after a purchase on the Paywall.
 * An action that rejects with 402, because Pro has lapsed meanwhile, also leads to the Paywall.
 */
export function useProGate(): (reason: ProReason | null, action?: () => unknown) => Promise<void> {
  const navigation = useNavigation();
  const { api, auth } = useServices();

  return async (reason, action) => {
    if (useAccountStore.getState().user?.isPro) {
      try {
        await action?.();
        return;
      } catch (error) {
        if (!hasErrorStatus(error, 402)) throw error;
        await auth.updateUser(await getCurrentUser(api));
      }
    }
    const result = await paywallResults.requestResult((requestId) =>
      navigation.navigate('Paywall', { reason, requestId }),
    );
    if (result === 'unlocked') await action?.();
  };
}
