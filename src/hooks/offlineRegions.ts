import { getOfflineQuota, type OfflineQuota, type OfflineRegion } from '@/domain/offlineRegion';
import { showFailureToast } from '@/services/feedback';
import { useOfflineRegionsStore } from '@/store/offlineRegions.store';
import { formatCount } from '@/utils/text';
import { useCurrentUser } from './useCurrentUser';
import { useProGate } from './useProGate';

interface OfflineRegions {
  regions: OfflineRegion[];
  quota: OfflineQuota;
  quotaText: string;
}

export function useOfflineRegions(): OfflineRegions {
  const regions = useOfflineRegionsStore((state) => state.regions);
  const quota = getOfflineQuota(useCurrentUser().isPro);
  // A user whose Pro lapsed keeps more regions than the quota allows.
  const quotaText =
    regions.length > quota.maxRegionCount
      ? formatCount(regions.length, 'region')
      : `${regions.length} of ${formatCount(quota.maxRegionCount, 'region')}`;
  return { regions, quota, quotaText };
}

/** Returns a function that runs action if one more region of sizeMB fits the quota, after the Paywall if it needs Pro. */
export function useOfflineQuotaGate(): (sizeMB: number, action: () => void) => void {
  const runWithPro = useProGate();
  return (sizeMB, action) => {
    const regionCount = useOfflineRegionsStore.getState().regions.length;
    const freeQuota = getOfflineQuota(false);
    const proQuota = getOfflineQuota(true);
    if (sizeMB > proQuota.maxRegionSizeMB)
      return showFailureToast(`A region can be up to ${proQuota.maxRegionSizeMB} MB. Choose a smaller area.`);
    if (regionCount >= proQuota.maxRegionCount)
      return showFailureToast(`You have ${proQuota.maxRegionCount} offline regions. Delete one first.`);
    if (regionCount < freeQuota.maxRegionCount && sizeMB <= freeQuota.maxRegionSizeMB) return action();
    void runWithPro('offlineMaps', action);
  };
}
