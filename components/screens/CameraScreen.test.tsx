import {act, screen} from '@testing-library/react-native';

import {renderCamera} from 'tests/camera/renderCamera';
import {fireAccessibilityAction} from 'tests/fireAccessibilityAction';
import {changeAppState, flushPendingWork, pressButton, selectOption} from 'tests/renderApp';

/** Leaves a stack of four frames waiting for its third. */
async function startStack(camera) {
  camera.remainingExposureCount = 2;
  await pressButton('Take photo');
}

describe('session', () => {
  it('starts only after the permission is granted', async () => {
    const {camera} = await renderCamera({cameraPermission: 'willGrant'});
    expect(camera.isRunning).toBe(false);

    await pressButton('Use the camera');

    expect(camera.isRunning).toBe(true);
  });

  it('offers Settings after the permission is denied', async () => {
    const {system} = await renderCamera({cameraPermission: 'willDeny'});

    await pressButton('Use the camera');
    await pressButton('Open Settings');

    expect(system.openedUrls).toEqual(['app-settings:']);
  });

  it('reports a missing camera', async () => {
    await renderCamera({cameraDevice: 'none'});

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });

  it('stops when the tab loses focus', async () => {
    const {camera} = await renderCamera();

    await pressButton('Shots');

    expect(camera.isRunning).toBe(false);
  });

  it('restarts on request after a failure', async () => {
    const {camera} = await renderCamera();
    await act(() => camera.failureListeners.emitValue(new Error('camera is in use')));
    expect(camera.isRunning).toBe(false);

    await pressButton('Try again');

    expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
  });
});

describe('controls', () => {
  it('start at the preset that the verdict suggests', async () => {
    await renderCamera();

    expect(screen.getByRole('radio', {name: 'Active, suggested'})).toBeChecked();
  });

  it('apply a ruler step to the preview', async () => {
    const {camera} = await renderCamera();

    await selectOption(/^White balance/);
    await pressButton('Increase White balance');

    expect(camera.appliedSettings.whiteBalanceK).toBe(4000);
  });

  it('respond to a screen reader', async () => {
    await renderCamera();

    await fireAccessibilityAction(screen.getByRole('adjustable'), 'decrement');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: '3 s'});
  });

  it('say why a setting is unavailable', async () => {
    await renderCamera({cameraDevice: 'noManualControl'});

    await selectOption('ISO Auto');

    expect(screen.getByText('ISO is automatic: this phone does not let apps set it.')).toBeOnTheScreen();
  });

  it('use the autofocus position as infinity after calibration', async () => {
    const {camera} = await renderCamera();

    await selectOption(/^Focus/);
    await pressButton(/Calibrate/);
    await pressButton('Autofocus and save');

    expect(camera.appliedSettings.lensPosition).toBe(0.77);
  });

  it('use a ruler position as the infinity of every preset after calibration', async () => {
    const {camera} = await renderCamera({cameraDevice: 'longShutterWithRaw'});

    await selectOption(/^Focus/);
    await pressButton('Decrease Focus');
    await pressButton(/Calibrate/);
    await pressButton('Save 0.99 as infinity');
    await selectOption('Faint');

    expect(camera.appliedSettings.lensPosition).toBe(0.99);
  });
});

describe('capture', () => {
  it('shows the progress of a stack', async () => {
    await startStack((await renderCamera()).camera);

    expect(screen.getByText('Frame 3 of 4')).toBeOnTheScreen();
  });

  it('restores the short preview exposure after Cancel', async () => {
    const {camera} = await renderCamera();
    await startStack(camera);
    expect(camera.appliedSettings.exposure.durationS).toBe(1);

    await pressButton('Cancel');

    expect(camera.appliedSettings.exposure.durationS).toBe(1 / 8);
  });

  it('saves a partial stack when the app moves to the background', async () => {
    await startStack((await renderCamera()).camera);

    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByText('The frames taken so far are saved in Shots.')).toBeOnTheScreen();
  });

  it('saves a partial stack when the system takes the camera', async () => {
    const {camera} = await renderCamera();
    await startStack(camera);

    await act(() => camera.failureListeners.emitValue(new Error('camera is in use')));
    await flushPendingWork();

    expect(screen.getByText('The frames taken so far are saved in Shots.')).toBeOnTheScreen();
  });

  it('keeps an unsaved photo while the user frees space in another app', async () => {
    const {devState, shotFiles, gallery} = await renderCamera();
    devState.updateSettings({disk: 'full'});
    jest.spyOn(shotFiles, 'getFreeByteCount').mockReturnValueOnce(1e9);
    await pressButton('Take photo');

    await changeAppState('background');
    devState.updateSettings({disk: 'available'});
    await changeAppState('active');
    await pressButton('Save photo');

    expect(gallery.photos.size).toBe(1);
  });

  it('deletes the files of an unsaved photo only after confirmation', async () => {
    const {storage, shotFiles} = await renderCamera();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));
    await pressButton('Take photo');
    await pressButton('Close');
    expect(shotFiles.listFileNames()).not.toEqual([]);

    await pressButton('Discard photo');

    expect(shotFiles.listFileNames()).toEqual([]);
  });

  it('offers Settings when the gallery permission is denied', async () => {
    const {system} = await renderCamera({galleryPermission: 'willDeny'});

    await pressButton('Take photo');
    await pressButton('Open Settings');

    expect(system.openedUrls).toEqual(['app-settings:']);
  });

  it('disables RAW after the camera rejects it as unsupported', async () => {
    const {camera} = await renderCamera();
    camera.rawBehavior = 'unsupported';

    await pressButton('RAW off');
    await pressButton('Take photo');

    expect(screen.getByRole('button', {name: 'No RAW'})).toBeOnTheScreen();
  });
});
