import {createDeviceKpArchiveAdapters} from 'services/device/kpArchive';

jest.mock('assets/data/kpArchive.json', () => ({days: '39r'}), {virtual: true});

it('returns the generated days, not labeled as a sample', () => {
  expect(createDeviceKpArchiveAdapters().loadKpArchive()).toEqual({days: '39r', isSample: false});
});
