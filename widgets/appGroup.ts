/** The container that the iOS app shares with its widget extension. */
export const APP_GROUP = 'group.app.auroraalert';

/** The UserDefaults key of the payload in APP_GROUP. */
export const PAYLOAD_KEY = 'widgetPayload';
