import '../../global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { reportUnhandledErrors } from '../../lib/device/unhandledErrors';
import { AppProviders } from './AppProviders';

/** Starts the app. `overlay` is an element, such as an adapter's payment sheet, shown above every screen. */
export function registerHandstamp({ services, routes, overlay }) {
  reportUnhandledErrors(services.crashReporter);
  preventAutoHideAsync();
  registerRootComponent(function Handstamp() {
    return (
      <AppProviders services={services} routes={routes}>
        <ExpoRoot context={routes} />
        {overlay}
      </AppProviders>
    );
  });
}
