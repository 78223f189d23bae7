import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { iconFontFile } from './components/common/Icon';
import { DialogHost } from './components/shell/DialogHost';
import { ToastHost } from './components/shell/ToastHost';
import { PlannerContext } from './context/PlannerContext';
import { useStartup } from './context/useStartup';
import { AppNavigator } from './navigation/AppNavigator';
import { Problem } from './screens/Problem';
import { fontFiles } from './styles/typography';

export function App() {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFontFile });
  const startup = useStartup();
  const isLoading = startup.status === 'opening' || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplash();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        {startup.status === 'failed' ? (
          <Problem problem={startup.problem} onRetry={startup.retry} />
        ) : (
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <Problem problem="crashed" onRetry={resetErrorBoundary} />
            )}
          >
            <PlannerContext value={startup.planner}>
              <AppNavigator lastTab={startup.lastTab} />
            </PlannerContext>
          </ErrorBoundary>
        )}
        <ToastHost />
        <DialogHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
