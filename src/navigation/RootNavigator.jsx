import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useIsRestoring} from '@tanstack/react-query';
import {SheetProvider} from '../components/SheetLayer';
import {useSession} from '../context/SessionContext';
import {useAccountQuery} from '../hooks/useAccount';
import {colors} from '../theme';
import {navigationRef, openWaitingScreen} from './openWhenReady';
import routes from './routes';

const Stack = createNativeStackNavigator();
const theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.navy},
};

function useStage() {
  const {token} = useSession();
  const account = useAccountQuery({refetchOnMount: 'always'}).data;
  if (!token) return 'signedOut';
  if (!account) return 'loadingAccount';
  return account.displayName ? 'signedIn' : 'unnamed';
}

export default function RootNavigator() {
  const currentStage = useStage();
  // Waiting for the cache is what lets screens open with no skeleton.
  if (useIsRestoring()) return null;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={openWaitingScreen}
      onStateChange={openWaitingScreen}>
      <SheetProvider>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {routes
            .filter(
              ({stage = 'signedIn'}) =>
                stage === currentStage || stage === 'any',
            )
            .map(({name, component, options}) => (
              <Stack.Screen
                key={name}
                navigationKey={currentStage}
                {...{name, component, options}}
              />
            ))}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}
