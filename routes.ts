import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type ForecastSection = 'kp' | 'cloud' | 'nights' | 'solarWind';

export type TabParamList = {
  now: undefined;
  substorm: undefined;
  map: {view?: 'map' | 'compass'} | undefined;
  camera: undefined;
  more: undefined;
};

export type RootParamList = {
  tabs: NavigatorScreenParams<TabParamList> | undefined;
  forecast: {section?: ForecastSection} | undefined;
  history: undefined;
  planning: undefined;
  settings: undefined;
  alertLog: undefined;
  checkHistory: undefined;
  locations: undefined;
  addLocation: undefined;
  nightWatch: undefined;
  shots: undefined;
  shot: {id: string};
  widgets: undefined;
  about: undefined;
  licenses: undefined;
  paywall: undefined;
};

export type OnboardingParamList = {
  welcome: undefined;
  locationAccess: undefined;
  locationPicker: {reason: 'chosen' | 'denied' | 'unavailable'};
  backgroundAccess: undefined;
  notificationAccess: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'tabs'>
>;

export type OnboardingScreenProps<Name extends keyof OnboardingParamList> = NativeStackScreenProps<
  OnboardingParamList,
  Name
>;

/** For `useNavigation` in a component below a screen. */
export type RootNavigation = RootScreenProps<'tabs'>['navigation'];

export const LINK_PREFIX = 'aurora-alert://';

/** The screens that notifications and widgets open. */
export const DEEP_LINKS = {
  now: `${LINK_PREFIX}now`,
  map: `${LINK_PREFIX}map?view=map`,
  compass: `${LINK_PREFIX}map?view=compass`,
  forecast: `${LINK_PREFIX}forecast?section=kp`,
  cloudForecast: `${LINK_PREFIX}forecast?section=cloud`,
  paywall: `${LINK_PREFIX}paywall`,
};
