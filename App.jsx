import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { FormatterProvider } from './src/context/FormatterContext';
import { PressCooldownProvider } from './src/context/PressCooldownContext';
import { ThemeView } from './src/context/ThemeContext';
import { createI18n } from './src/localization/createI18n';
import ErrorBoundary from './src/screens/recovery/ErrorBoundary';
import Recovery from './src/screens/recovery/Recovery';
import Navigation from './src/stacks/Navigation';
import { useStoreStartup } from './src/store/useStoreStartup';

const Session = ({ services, i18n }) => {
  const { store, failureReason, retryStartup } = useStoreStartup(
    services,
    i18n,
  );
  const isStarting = store === null && failureReason === null;

  useEffect(() => {
    if (!isStarting) {
      services.system.hideSplash();
    }
  }, [isStarting, services]);

  if (isStarting) {
    return null;
  }
  if (failureReason !== null) {
    return <Recovery reason={failureReason} onRetry={retryStartup} />;
  }
  return (
    <Provider store={store}>
      <FormatterProvider>
        <Navigation />
      </FormatterProvider>
    </Provider>
  );
};

const App = ({ services, safeAreaMetrics = initialWindowMetrics }) => {
  const isDark = useColorScheme() === 'dark';
  const [i18n] = useState(() =>
    createI18n(services.readLocale().languageCodes),
  );

  const handleRenderError = error => {
    services.crashReporter.reportError(error);
    services.system.hideSplash();
  };

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider initialMetrics={safeAreaMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeView scheme={isDark ? 'dark' : 'light'}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <PressCooldownProvider>
              <ErrorBoundary onError={handleRenderError}>
                <Session services={services} i18n={i18n} />
              </ErrorBoundary>
            </PressCooldownProvider>
          </ThemeView>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
