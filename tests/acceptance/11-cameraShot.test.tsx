import {fireEvent, screen} from '@testing-library/react-native';

import {SHOTS_STORE} from 'storage/shots';
import {renderCamera} from 'tests/camera/renderCamera';
import {pressButton, selectOption} from 'tests/renderApp';

const MANUAL_SETTINGS = {exposureS: 10, iso: 3200, whiteBalanceK: 3800};
const AUTOMATIC_SETTINGS = {exposureS: null, iso: null, whiteBalanceK: null};

it.each([
  {
    cameraDevice: 'longShutterWithRaw',
    includesRaw: true,
    planText: 'Single',
    settings: {...MANUAL_SETTINGS, frameCount: 1},
  },
  {cameraDevice: 'oneSecondShutter', planText: '10 × 1 s', settings: {...MANUAL_SETTINGS, frameCount: 10}},
  {cameraDevice: 'noManualControl', planText: '20 × Auto', settings: {...AUTOMATIC_SETTINGS, frameCount: 20}},
])(
  'acceptance check 11: a Faint shot on $cameraDevice reaches the gallery and Shots, and can be renamed and deleted',
  async ({cameraDevice, includesRaw, planText, settings}) => {
    const {gallery, shotFiles, getStore} = await renderCamera({cameraDevice});

    await selectOption('Faint');
    if (includesRaw) {
      await pressButton('RAW off');
    }
    expect(screen.getByText(planText)).toBeOnTheScreen();
    await pressButton('Take photo');

    const [shot] = await getStore(SHOTS_STORE).loadValue();
    expect(shot).toMatchObject({preset: 'Faint', settings, verdict: 'Visible', kp: expect.closeTo(5.33)});
    expect(gallery.photos.get(shot.galleryUris[shot.fileName])).toBe(shotFiles.getUri(shot.fileName));
    expect(gallery.photos.size).toBe(includesRaw ? 2 : 1);

    await pressButton('Shots');
    await pressButton(/^Untitled shot/);
    await pressButton('Edit name and notes');
    await fireEvent.changeText(screen.getByLabelText('Name'), 'First arc');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton(/^First arc/);
    await pressButton('Delete');
    await pressButton('Delete from Shots');

    expect(screen.getByText('No shots yet')).toBeOnTheScreen();
    expect(shotFiles.listFileNames()).toEqual([]);
  },
);
