import {type BottomTabNavigationOptions, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, type IconName} from 'components/core';
import {CameraScreen} from 'components/screens/CameraScreen';
import {MapCompassScreen} from 'components/screens/MapCompassScreen';
import {MoreScreen} from 'components/screens/MoreScreen';
import {NowScreen} from 'components/screens/NowScreen';
import {SubstormScreen} from 'components/screens/SubstormScreen';
import type {TabParamList} from 'routes';
import {PALETTE} from 'theme/colors';
import {FONT_FAMILIES, TEXT_VARIANTS} from 'theme/typography';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, focusedIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused}) => (
      <Icon name={focused ? focusedIcon : icon} size={24} color={focused ? 'accent' : 'text.stale'} />
    ),
  };
}

export function TabsNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  const {fontSize, lineHeight} = TEXT_VARIANTS.caption;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: PALETTE.accent,
        tabBarInactiveTintColor: PALETTE['text.stale'],
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {fontFamily: FONT_FAMILIES.regular, fontSize, lineHeight},
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: PALETTE['surface.tabBar']},
      }}>
      <Tab.Screen name="now" component={NowScreen} options={createTabOptions('Now', 'sparkles', 'sparkles-outline')} />
      <Tab.Screen
        name="substorm"
        component={SubstormScreen}
        options={createTabOptions('Substorm', 'pulse', 'pulse-outline')}
      />
      <Tab.Screen name="map" component={MapCompassScreen} options={createTabOptions('Map', 'map', 'map-outline')} />
      <Tab.Screen
        name="camera"
        component={CameraScreen}
        options={createTabOptions('Camera', 'camera', 'camera-outline')}
      />
      <Tab.Screen name="more" component={MoreScreen} options={createTabOptions('More', 'menu', 'menu-outline')} />
    </Tab.Navigator>
  );
}
