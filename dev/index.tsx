import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { registerLocationTask } from '@/services/device/locationTask';

// import(), not require(): development bundles include both branches of a conditional require().
const servicesPromise =
  Platform.OS === 'web'
    ? import('./browser/browserServices').then((module) => module.createBrowserServices())
    : import('./phoneServices').then((module) => module.createPhoneServices());
registerLocationTask(servicesPromise);

function DevelopmentApp(): ReactNode {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));
