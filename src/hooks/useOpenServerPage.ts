import { Linking } from 'react-native';
import { showErrorToast } from '@/services/feedback';
import { useServices } from './useServices';

/** Returns a function that opens one of the server's pages, such as '/terms', in the browser. */
export function useOpenServerPage(): (path: string) => void {
  const { device } = useServices();
  return (path) => void Linking.openURL(device.apiBaseUrl + path).catch(showErrorToast);
}
