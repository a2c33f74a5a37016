import { useMutation } from '@tanstack/react-query';
import { exportGpx } from '@/services/api/driveSessions';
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
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ resource, id, name }: GpxSource) =>
      device.shareSheet.shareFile({
        fileName: buildFileName(name, 'gpx'),
        mimeType: 'application/gpx+xml',
        uti: 'com.topografix.gpx',
        content: await exportGpx(api, resource, id),
      }),
  });
  return { exportGpx: (source) => runWithPro('gpxExport', () => mutate(source)), isExporting: isPending };
}
