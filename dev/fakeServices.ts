import type {DevState} from 'dev/devState';
import {createFakeCoreAdapters, type FakeCoreServices} from 'dev/fakeCoreAdapters';
import {createFakeCameraAdapters, type FakeCameraAdapters} from 'dev/fakes/camera';
import {createFakeDatePickerAdapters, type FakeDatePickerAdapters} from 'dev/fakes/datePicker';
import {createFakeKpArchiveAdapters, type FakeKpArchiveAdapters} from 'dev/fakes/kpArchive';
import {createFakeMapAdapters, type FakeMapAdapters} from 'dev/fakes/map';
import type {KeyValueStorage} from 'services/keyValueStorage';
import {createServices} from 'services/services';

export type FakeServices = FakeCoreServices &
  FakeCameraAdapters &
  FakeDatePickerAdapters &
  FakeKpArchiveAdapters &
  FakeMapAdapters;

export function createFakeServices(devState: DevState, storage: KeyValueStorage): FakeServices {
  return createServices({
    ...createFakeCoreAdapters(devState, storage),
    ...createFakeCameraAdapters(devState),
    ...createFakeDatePickerAdapters(devState),
    ...createFakeKpArchiveAdapters(devState),
    ...createFakeMapAdapters(devState),
  });
}
