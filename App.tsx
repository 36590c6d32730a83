import { randomUUID } from 'expo-crypto';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from '#/components/layout/Overlays';
import { LanguageProvider } from '#/hooks/useLanguage';
import { PlanProvider } from '#/hooks/usePlan';
import { ReducedMotionProvider } from '#/hooks/useReducedMotion';
import { ServicesContext } from '#/hooks/useStore';
import { Navigator } from '#/navigation/Navigator';
import { CrashScreen } from '#/screens/crash/CrashScreen';
import { emptyAdSlot } from '#/services/ads/adSlot';
import { deviceBackupFiles } from '#/services/backup/deviceBackupFiles';
import { createLocalBilling } from '#/services/billing/localBilling';
import { createServices, type Services } from '#/services/services';
import { deviceStorage } from '#/services/storage/deviceStorage';
import { colors } from '#/theme/colors';
import { prepareFonts } from '#/theme/fonts';

void preventAutoHideAsync();

const deviceServices = createServices({
  storage: deviceStorage,
  createBilling: createLocalBilling,
  backupFiles: deviceBackupFiles,
  ads: emptyAdSlot,
  newId: randomUUID,
});

/** The splash stays until the records and fonts have loaded. */
export default function App({ services = deviceServices }: { services?: Services }) {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      services.store.load(),
      services.formKeeper.load(),
      prepareFonts(),
    ]).then(() => setReady(true));
  }, [services]);

  useEffect(() => {
    // The phone may end the app at any time once it is out of sight.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') return;
      void services.formKeeper.write();
      void services.store.flush();
    });
    return () => listener.remove();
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
            <ReducedMotionProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <Overlays>
                  <PlanProvider>
                    <Navigator />
                  </PlanProvider>
                </Overlays>
              </ErrorBoundary>
            </ReducedMotionProvider>
          </LanguageProvider>
        </ServicesContext>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });
