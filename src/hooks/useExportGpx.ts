import { useMutation } from '@tanstack/react-query';
import { exportGpx } from '@/services/api/driveSessions';
import { showErrorToast } from '@/services/feedback';
import { buildFileName } from '@/utils/fileName';
import { useProGate } from './useProGate';
import { useServices } from './useServices';

interface GpxSource {
  resource: 'sessions' | 'routes';
  id: string;
  name: string;
}

/** exportGpx opens the share sheet with a GPX file, or the Paywall first for a free user. */
export function useExportGpx(): { exportGpx: (source: GpxSource) => void; isExporting: boolean } {
  const { api, device } = useServices();
  const runWithPro = useProGate();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: async ({ resource, id, name }: GpxSource) =>
      device.shareSheet.shareFile({
        fileName: buildFileName(name, 'gpx'),
        mimeType: 'application/gpx+xml',
        uti: 'com.topografix.gpx',
        content: await exportGpx(api, resource, id),
      }),
    meta: { hasInlineError: true },
  });
  return {
    exportGpx: (source) => void runWithPro('gpxExport', () => mutateAsync(source)).catch(showErrorToast),
    isExporting: isPending,
  };
}
