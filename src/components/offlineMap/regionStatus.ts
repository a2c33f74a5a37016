import type { IconName } from '@/components/ui';
import type { OfflineRegion, OfflineRegionFailure } from '@/domain/offlineRegion';
import type { Tone } from '@/theme';
import { formatNumber } from '@/utils/units';

const failureTexts: Record<OfflineRegionFailure, string> = {
  notEnoughStorage: 'Not enough storage',
  sizeLimit: 'Too large for your plan. Choose a smaller area.',
  download: 'Download stopped. Check your connection.',
};

export function formatSize(sizeMB: number): string {
  return `${formatNumber(sizeMB)} MB`;
}

export function describeRegionStatus(region: OfflineRegion): { icon: IconName; tone: Tone; text: string } {
  switch (region.state) {
    case 'downloading':
      return {
        icon: 'cloud-download-outline',
        tone: 'primary',
        text: `Downloading · ${Math.floor(region.progressFraction * 100)}% · ${formatSize(region.sizeMB)}`,
      };
    case 'ready':
      return { icon: 'map-outline', tone: 'success', text: `On this phone · ${formatSize(region.sizeMB)}` };
    case 'failed':
      return { icon: 'alert-circle-outline', tone: 'error', text: failureTexts[region.failure ?? 'download'] };
  }
}
