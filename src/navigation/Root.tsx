import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from '../components/layout/Overlays';
import { LanguageContext } from '../hooks/useLanguage';
import { PlanContext, useLivePlan } from '../hooks/usePlan';
import { ReducedMotionContext, useSystemReducedMotion } from '../hooks/useReducedMotion';
import { ServicesContext } from '../hooks/useServices';
import { useStored } from '../hooks/useStored';
import { declareLanguage, useDeviceLanguages } from '../i18n/deviceLanguage';
import { languageFor } from '../i18n/languages';
import { translatorFor } from '../i18n/translator';
import { CrashScreen } from '../screens/crash/CrashScreen';
import type { Services } from '../services/services';
import { colors } from '../theme/colors';
import { prepareFonts } from '../theme/fonts';
import { Navigator } from './Navigator';

function Loaded() {
  const plan = useLivePlan();
  const reducedMotion = useSystemReducedMotion();
  const choice = useStored(({ settings }) => settings.language);
  const language = languageFor(choice, useDeviceLanguages());

  useEffect(() => void hideAsync(), []);
  useEffect(() => declareLanguage(language), [language]);

  return (
    <I18nextProvider i18n={translatorFor(language)}>
      <LanguageContext value={language}>
        <PlanContext value={plan}>
          <ReducedMotionContext value={reducedMotion}>
            <StatusBar style="dark" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <Overlays>
                <Navigator />
              </Overlays>
            </ErrorBoundary>
          </ReducedMotionContext>
        </PlanContext>
      </LanguageContext>
    </I18nextProvider>
  );
}

/** The whole app over the given services. The splash stays until the records and fonts are in. */
export function Root({ services }: { services: Services }) {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([services.store.load(), prepareFonts()]).then(() => setReady(true));
  }, [services]);

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.page}>
        {ready && <Loaded />}
      </SafeAreaProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });
