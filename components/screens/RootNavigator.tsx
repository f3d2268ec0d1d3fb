import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';

import {AboutScreen} from 'components/screens/AboutScreen';
import {AddLocationScreen} from 'components/screens/AddLocationScreen';
import {AlertLogScreen} from 'components/screens/AlertLogScreen';
import {CheckHistoryScreen} from 'components/screens/CheckHistoryScreen';
import {ForecastScreen} from 'components/screens/ForecastScreen';
import {HistoryScreen} from 'components/screens/HistoryScreen';
import {LicensesScreen} from 'components/screens/LicensesScreen';
import {LocationsScreen} from 'components/screens/LocationsScreen';
import {NightWatchScreen} from 'components/screens/NightWatchScreen';
import {PaywallScreen} from 'components/screens/PaywallScreen';
import {PlanningScreen} from 'components/screens/PlanningScreen';
import {SettingsScreen} from 'components/screens/SettingsScreen';
import {ShotScreen} from 'components/screens/ShotScreen';
import {ShotsScreen} from 'components/screens/ShotsScreen';
import {TabsNavigator} from 'components/screens/TabsNavigator';
import {WidgetsScreen} from 'components/screens/WidgetsScreen';
import {useBackgroundRegistration} from 'hooks/alerts/useBackgroundRegistration';
import {useDailyKpFeed} from 'hooks/feeds/useDailyKpFeed';
import {usePositionRefresh} from 'hooks/location/usePositionRefresh';
import {useForegroundChecks} from 'hooks/alerts/useForegroundChecks';
import {useLinking} from 'hooks/useLinking';
import {useWidgetUpdates} from 'hooks/widgets/useWidgetUpdates';
import type {RootParamList} from 'routes';
import {NAVIGATION_THEME} from 'theme/navigation';

// The full-screen back swipe of iOS would compete with sliders and charts. The edge swipe remains.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

const Stack = createNativeStackNavigator<RootParamList>();

/** A component of its own, so that new conditions do not render the navigator again. */
function ForegroundTasks(): ReactNode {
  useBackgroundRegistration();
  // A check before the refresh could alert for a position that the user has left.
  const isPositionRefreshed = usePositionRefresh();
  useForegroundChecks(isPositionRefreshed);
  useWidgetUpdates();
  // The feed holds only 30 days, so History would have gaps if it were downloaded only there.
  useDailyKpFeed();
  return null;
}

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} linking={useLinking()}>
      <ForegroundTasks />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="tabs" component={TabsNavigator} />
        <Stack.Screen name="forecast" component={ForecastScreen} />
        <Stack.Screen name="history" component={HistoryScreen} />
        <Stack.Screen name="planning" component={PlanningScreen} />
        <Stack.Screen name="settings" component={SettingsScreen} />
        <Stack.Screen name="alertLog" component={AlertLogScreen} />
        <Stack.Screen name="checkHistory" component={CheckHistoryScreen} />
        <Stack.Screen name="locations" component={LocationsScreen} />
        <Stack.Screen name="addLocation" component={AddLocationScreen} />
        <Stack.Screen
          name="nightWatch"
          component={NightWatchScreen}
          options={{animation: 'fade', autoHideHomeIndicator: true}}
        />
        <Stack.Screen name="shots" component={ShotsScreen} />
        <Stack.Screen name="shot" component={ShotScreen} options={{animation: 'fade'}} />
        <Stack.Screen name="widgets" component={WidgetsScreen} />
        <Stack.Screen name="about" component={AboutScreen} />
        <Stack.Screen name="licenses" component={LicensesScreen} />
        <Stack.Screen name="paywall" component={PaywallScreen} options={{presentation: 'fullScreenModal'}} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
