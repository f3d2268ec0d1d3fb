import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import type {Adapters} from 'services/appServices';
import {unavailableBilling} from 'services/device/billing';
import {createDeviceCameraAdapters} from 'services/device/camera';
import {deviceClock} from 'services/device/clock';
import {createDeviceDatePickerAdapters} from 'services/device/datePicker';
import {createDeviceKpArchiveAdapters} from 'services/device/kpArchive';
import {deviceLocation} from 'services/device/location';
import {createDeviceMapAdapters} from 'services/device/map';
import {createDevicePushGateway} from 'services/device/push';
import {deviceScheduler} from 'services/device/scheduler';
import {deviceSystem} from 'services/device/system';
import {createDeviceWidgetAdapters} from 'services/device/widgets';

export function createDeviceAdapters(): Adapters {
  return {
    http: axios.create(),
    clock: deviceClock,
    storage: AsyncStorage,
    system: deviceSystem,
    location: deviceLocation,
    push: createDevicePushGateway(),
    billing: unavailableBilling,
    scheduler: deviceScheduler,
    ...createDeviceCameraAdapters(),
    ...createDeviceDatePickerAdapters(),
    ...createDeviceKpArchiveAdapters(),
    ...createDeviceMapAdapters(),
    ...createDeviceWidgetAdapters(),
  };
}
