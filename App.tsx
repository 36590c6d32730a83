import { randomUUID } from 'expo-crypto';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from '#/components/layout/Overlays';
import { LanguageProvider } from '#/hooks/useLanguage';
import { PlanProvider } from '#/hooks/usePlan';
import { ReducedMotionProvider } from '#/hooks/useReducedMotion';
import { ServicesContext, type Services } from '#/hooks/useServices';
import { Navigator } from '#/navigation/Navigator';
import { CrashScreen } from '#/screens/crash/CrashScreen';
import { emptyAdSlot } from '#/services/ads/adSlot';
import { deviceBackupFiles } from '#/services/backup/deviceBackupFiles';
import { createLocalBilling } from '#/services/billing/localBilling';
import { createSubscription } from '#/services/billing/subscription';
import { deviceStorage } from '#/services/storage/deviceStorage';
import { createStore } from '#/services/storage/store';
import { colors } from '#/theme/colors';
import { prepareFonts } from '#/theme/fonts';

void preventAutoHideAsync();

const store = createStore(deviceStorage, randomUUID);
const billing = createLocalBilling(store);

const deviceServices: Services = {
  store,
  subscription: createSubscription(billing, store),
  ads: emptyAdSlot,
  backupFiles: deviceBackupFiles,
  newId: randomUUID,
};

/** The splash stays until the records and fonts have loaded. */
export default function App({ services = deviceServices }: { services?: Services }) {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([services.store.load(), prepareFonts()]).then(() => setReady(true));
  }, [services]);

  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.page}>
      <StatusBar style="dark" />
      {ready && (
        <ServicesContext value={services}>
          <LanguageProvider>
            <PlanProvider>
              <ReducedMotionProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <Overlays>
                    <Navigator />
                  </Overlays>
                </ErrorBoundary>
              </ReducedMotionProvider>
            </PlanProvider>
          </LanguageProvider>
        </ServicesContext>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });
