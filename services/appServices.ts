import type {CameraAdapters} from 'services/camera';
import type {DatePickerAdapters} from 'services/datePicker';
import type {KpArchiveAdapters} from 'services/kpArchive';
import type {MapAdapters} from 'services/map';
import type {CoreAdapters, SharedState} from 'services/services';

/** Everything that differs between a phone and a test, including the native-only views. */
export type Adapters = CoreAdapters & CameraAdapters & DatePickerAdapters & KpArchiveAdapters & MapAdapters;

export type Services = Adapters & SharedState;
