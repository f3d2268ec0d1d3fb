import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {createElement} from 'react';

import {App} from 'App';
import {createDeviceAdapters} from 'services/device/adapters';
import {defineBackgroundTasks} from 'services/device/scheduler';
import {registerWidgetHandler} from 'services/device/widgets';
import {createServices} from 'services/services';
import {runAlertCheck} from 'tasks/alerts/runAlertCheck';

const services = createServices(createDeviceAdapters());

// The operating system can start these two without mounting the app, so they are defined at module scope.
defineBackgroundTasks(() => runAlertCheck(services, 'background'));
registerWidgetHandler(services);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, {services}));
