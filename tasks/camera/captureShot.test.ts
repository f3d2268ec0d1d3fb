import {createFakeCameraServices} from 'dev/fakes/camera/fakeCameraServices';
import {TEST_PROFILE} from 'dev/fakes/camera/profile';
import {createCapturePlan} from 'domain/exposure/plan';
import {PRESETS} from 'domain/exposure/request';
import {SHOTS_STORE} from 'storage/shots';
import {CaptureControl} from 'tasks/camera/captureControl';
import {captureShot, retrySave} from 'tasks/camera/captureShot';
import {deleteShot, exportToGallery, recoverShots} from 'tasks/camera/shotLibrary';
import {createTestServices, restartServices} from 'tests/createTestServices';

async function createCameraServices(settings = {}) {
  const services = await createTestServices(settings);
  return {...services, ...createFakeCameraServices(services.devState, TEST_PROFILE)};
}

/** Captures the Faint preset, which is a stack of 10 frames on the default device. */
async function runCapture(services, jobChanges = {}) {
  const session = await services.camera.openSession(new AbortController().signal, jest.fn());
  return captureShot(services, {
    session,
    control: new CaptureControl(jest.fn()),
    plan: createCapturePlan(PRESETS.Faint, session.capabilities, null),
    timerS: 0,
    includesRaw: false,
    metadata: {preset: 'Faint', kp: 5.33, verdict: 'Visible'},
    ...jobChanges,
  });
}

/** Aborts with `reason` once `exposureCount` exposures are complete and the next one is pending. */
function runAbortedCapture(services, exposureCount, reason, jobChanges = {}) {
  const control = new CaptureControl(jest.fn());
  services.camera.remainingExposureCount = exposureCount;
  setImmediate(() => control.abortCapture(reason));
  return runCapture(services, {control, ...jobChanges});
}

/** Reads the shots as a new process would. */
function loadShots(services) {
  return restartServices(services).getStore(SHOTS_STORE).loadValue();
}

afterEach(() => jest.useRealTimers());

it('stores file names and no URI of its own files', async () => {
  const services = await createCameraServices();

  await runCapture(services, {includesRaw: true});

  const [{fileName, thumbnailFileName, rawFileName}] = await loadShots(services);
  expect(services.shotFiles.listFileNames()).toEqual([fileName, thumbnailFileName, rawFileName]);
  expect(services.storage.items.get(SHOTS_STORE.key)).not.toContain(services.shotFiles.getUri(fileName));
});

it('starts the exposure only when the timer ends', async () => {
  const services = await createCameraServices();
  jest.useFakeTimers();

  const outcome = runCapture(services, {timerS: 2});
  await jest.advanceTimersByTimeAsync(1999);
  expect(services.camera.appliedSettings).toBeNull();

  await jest.advanceTimersByTimeAsync(1);
  expect(await outcome).toEqual({status: 'saved'});
});

describe('cancellation', () => {
  it('saves nothing', async () => {
    const services = await createCameraServices();

    expect(await runAbortedCapture(services, 4, 'cancelled')).toEqual({status: 'cancelled'});
    expect(services.shotFiles.listFileNames()).toEqual([]);
  });

  it('stops the summation at the next chunk', async () => {
    const services = await createCameraServices();
    const control = new CaptureControl(jest.fn());
    const sleep = jest.spyOn(services.clock, 'sleep').mockImplementation(async () => control.abortCapture('cancelled'));

    await runCapture(services, {control});

    expect(sleep).toHaveBeenCalledTimes(1);
  });
});

describe('interruption', () => {
  it('saves the completed frames of a stack with their achieved exposure', async () => {
    const services = await createCameraServices();

    expect(await runAbortedCapture(services, 4, 'interrupted')).toEqual({status: 'partial'});
    expect(await loadShots(services)).toMatchObject([{settings: {exposureS: 4, frameCount: 4}}]);
  });

  it.each(['oneSecondShutter', 'longShutterWithRaw'])(
    'leaves no entry before the first frame on %s',
    async cameraDevice => {
      const services = await createCameraServices({cameraDevice});

      expect(await runAbortedCapture(services, 0, 'interrupted')).toEqual({status: 'interrupted'});
      expect(await loadShots(services)).toEqual([]);
    },
  );

  it('keeps the JPEG during the RAW exposure', async () => {
    const services = await createCameraServices();

    expect(await runAbortedCapture(services, 10, 'interrupted', {includesRaw: true})).toEqual({status: 'rawFailed'});
    expect(await loadShots(services)).toMatchObject([{settings: {exposureS: 10}, rawFileName: null}]);
  });
});

describe('full disk', () => {
  function fillDiskDuringCapture(services) {
    return runCapture(services, {control: new CaptureControl(() => services.devState.updateSettings({disk: 'full'}))});
  }

  it('is reported before the exposure starts', async () => {
    const services = await createCameraServices({disk: 'full'});

    expect(await runCapture(services)).toEqual({status: 'diskFull'});
    expect(services.camera.appliedSettings).toBeNull();
  });

  it('leaves no entry when the file cannot be written', async () => {
    const services = await createCameraServices();

    expect(await fillDiskDuringCapture(services)).toMatchObject({status: 'unsaved'});
    expect(await loadShots(services)).toEqual([]);
  });

  it('saves the finished photo on a retry', async () => {
    const services = await createCameraServices();
    const {photo} = await fillDiskDuringCapture(services);
    services.devState.updateSettings({disk: 'available'});

    expect(await retrySave(services, photo)).toEqual({status: 'saved'});
    expect(await loadShots(services)).toMatchObject([{preset: 'Faint'}]);
  });

  it('does not move the temporary file again when only the entry failed', async () => {
    const services = await createCameraServices({cameraDevice: 'longShutterWithRaw'});
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    const {photo} = await runCapture(services);
    const importFile = jest.spyOn(services.shotFiles, 'importFile');

    expect(await retrySave(services, photo)).toEqual({status: 'saved'});
    expect(importFile).not.toHaveBeenCalledWith(expect.anything(), photo.shot.fileName);
  });

  it('recovers a photo without an entry after a restart', async () => {
    const services = await createCameraServices();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    const {id, takenAt, fileName} = (await runCapture(services)).photo.shot;

    await recoverShots(restartServices(services));

    expect(await loadShots(services)).toMatchObject([{id, takenAt, fileName, settings: null}]);
  });

  it('saves the photo when only the thumbnail fails', async () => {
    const services = await createCameraServices();
    jest.spyOn(services.imageProcessor, 'createThumbnail').mockRejectedValue(new Error('disk is full'));

    await runCapture(services);

    expect(await loadShots(services)).toMatchObject([{thumbnailFileName: null}]);
  });

  it('keeps the files of a shot whose entry cannot be deleted', async () => {
    const services = await createCameraServices();
    await runCapture(services);
    const [shot] = await loadShots(services);
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await expect(deleteShot(services, shot)).rejects.toThrow('disk is full');
    expect(services.shotFiles.listFileNames()).toContain(shot.fileName);
  });
});

describe('gallery', () => {
  it('keeps the shot when the permission is refused', async () => {
    const services = await createCameraServices({galleryPermission: 'willDeny'});

    expect(await runCapture(services)).toEqual({status: 'galleryDenied'});
    expect(await loadShots(services)).toHaveLength(1);
  });

  it('does not retry a failed copy', async () => {
    const services = await createCameraServices();
    const addPhoto = jest.spyOn(services.gallery, 'addPhoto').mockRejectedValue(new Error('E_UNABLE_TO_SAVE'));

    expect(await runCapture(services)).toEqual({status: 'galleryFailed'});
    expect(addPhoto).toHaveBeenCalledTimes(1);
  });

  it('copies the JPEG and the DNG once each', async () => {
    const services = await createCameraServices();
    await runCapture(services, {includesRaw: true});

    await exportToGallery(services, (await loadShots(services))[0].id);

    expect(services.gallery.photos.size).toBe(2);
  });
});

describe('RAW', () => {
  it('stores the JPEG shot before the DNG capture ends', async () => {
    const services = await createCameraServices({cameraDevice: 'longShutterWithRaw'});
    services.camera.remainingExposureCount = 1;
    jest.useFakeTimers();

    void runCapture(services, {includesRaw: true});
    await jest.advanceTimersByTimeAsync(0);

    expect(await loadShots(services)).toMatchObject([{rawFileName: null}]);
  });

  it('copies the JPEG to the gallery after a failure', async () => {
    const services = await createCameraServices();
    services.camera.rawBehavior = 'fails';

    expect(await runCapture(services, {includesRaw: true})).toEqual({status: 'rawFailed'});
    expect(services.gallery.photos.size).toBe(1);
  });
});
