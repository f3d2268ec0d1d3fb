import type {ExpoConfig} from 'expo/config';

export const APP_GROUP = 'group.app.auroraalert';

export const WIDGET_PLUGINS: NonNullable<ExpoConfig['plugins']> = [];
