import type { BannerContent } from '@/components/shell/StatusBanner';

export function useSharingBanner(): BannerContent | null {
  return null;
}
