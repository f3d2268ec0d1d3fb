import type {DevState} from 'dev/devState';
import {createFakeCoreAdapters, type FakeCoreServices} from 'dev/fakeCoreAdapters';
import {createFakeCameraAdapters, type FakeCameraAdapters} from 'dev/fakes/camera';
import {createFakeDatePickerAdapters} from 'dev/fakes/datePicker';
import {createFakeKpArchiveAdapters} from 'dev/fakes/kpArchive';
import {createFakeMapAdapters, type FakeMapAdapters} from 'dev/fakes/map';
import type {DatePickerAdapters} from 'services/datePicker';
import type {KeyValueStorage} from 'services/keyValueStorage';
import type {KpArchiveAdapters} from 'services/kpArchive';
import {createServices} from 'services/services';

export type FakeServices = FakeCoreServices &
  FakeCameraAdapters &
  FakeMapAdapters &
  DatePickerAdapters &
  KpArchiveAdapters;

export function createFakeServices(devState: DevState, storage: KeyValueStorage): FakeServices {
  return createServices({
    ...createFakeCoreAdapters(devState, storage),
    ...createFakeCameraAdapters(devState),
    ...createFakeDatePickerAdapters(),
    ...createFakeKpArchiveAdapters(devState),
    ...createFakeMapAdapters(devState),
  });
}
