import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/Toast';
import {ConfirmProvider} from './src/context/ConfirmContext';
import {ServicesContext} from './src/context/ServicesContext';
import {SessionProvider} from './src/context/SessionContext';
import {SocketProvider} from './src/context/SocketContext';
import StoreProvider from './src/context/StoreProvider';
import RootNavigator from './src/navigation/RootNavigator';
import {useIncomingLinks} from './src/navigation/useIncomingLinks';
import {colors} from './src/theme';

export default function App({services}) {
  useIncomingLinks(services.links);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ErrorBoundary>
            <StoreProvider>
              <SessionProvider>
                <SocketProvider>
                  <ConfirmProvider>
                    <RootNavigator />
                  </ConfirmProvider>
                </SocketProvider>
              </SessionProvider>
            </StoreProvider>
          </ErrorBoundary>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.navy},
});
