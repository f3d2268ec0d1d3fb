import {expect, test} from 'e2e/fixtures';
import {seedStores} from 'e2e/seedStores';
import format1Values from 'tests/fixtures/storageFormat1.json';

const SAVED_MESSAGE = 'Saved to Shots and your gallery.';
const STATES = [
  {name: 'denied', settings: {cameraPermission: 'denied'}, expectedText: 'Camera access is off'},
  {name: 'missing', settings: {cameraDevice: 'none'}, expectedText: 'No camera found'},
  {name: 'stopped', settings: {cameraDevice: 'inUse'}, expectedText: 'The camera stopped'},
  {name: 'automatic', settings: {cameraDevice: 'noManualControl'}, expectedText: 'No manual shutter'},
];

/** Checks on every frame, because a phase of a capture can be shorter than the polling interval of `expect`. */
function waitForText(page, text) {
  return page.waitForFunction(expectedText => document.body.innerText.includes(expectedText), text);
}

async function takePhoto(app, page, preset) {
  await app.selectOption(preset);
  await app.pressButton('Take photo');
  await waitForText(page, SAVED_MESSAGE);
  await expect(page.getByText(SAVED_MESSAGE)).toBeHidden();
}

test('Camera from the first visit to a stack @layout', async ({app, page}) => {
  await app.openPath('/camera', {cameraPermission: 'willGrant'});
  await expect(page.getByText('Catch the aurora')).toBeVisible();
  await app.saveScreenshot('camera-intro');
  await app.pressButton('Use the camera');
  await app.saveScreenshot('camera-starting');
  await app.selectOption('Faint');
  await expect(page.getByText('10 × 1 s')).toBeVisible();
  await app.saveScreenshot('camera-ready');
  await app.pressButton('Take photo');
  await app.saveScreenshot('camera-timer');
  await waitForText(page, 'Frame 6 of 10');
  await app.saveScreenshot('camera-stacking');
  await waitForText(page, 'Saving');
  await app.saveScreenshot('camera-saving');
  await expect(page.getByRole('button', {name: 'Take photo'})).toBeVisible();
  await app.saveScreenshot('camera-saved');
});

test('Camera ruler, calibration and plan', async ({app, page}) => {
  await app.openPath('/camera');
  const ruler = page.getByRole('slider', {name: 'Shutter'});
  await ruler.dragTo(ruler, {sourcePosition: {x: 180, y: 28}, targetPosition: {x: 20, y: 28}, steps: 16});
  await expect(page.getByRole('radio', {name: /Shutter [12]\d s/})).toBeVisible();
  await app.selectOption('Focus');
  await app.pressButton('Decrease Focus');
  await app.saveScreenshot('camera-focus');
  await app.pressButton('Calibrate');
  await app.saveScreenshot('camera-calibration');
  await app.pressButton('Close');
  await app.pressButton(/^Explain/);
  await app.saveScreenshot('camera-plan');
});

test('Camera with a long shutter and RAW', async ({app, page}) => {
  await app.openPath('/camera', {cameraDevice: 'longShutterWithRaw'});
  await app.pressButton('RAW off');
  await app.selectOption('White balance');
  await app.saveScreenshot('camera-long-shutter');
  await app.pressButton('Take photo');
  await expect(page.getByText('JPEG saved')).toBeVisible();
  await app.saveScreenshot('camera-raw');
  await app.pressButton('Cancel');
  await expect(page.getByText('Saved without RAW')).toBeVisible();
});

for (const {name, settings, expectedText} of STATES) {
  test(`Camera: ${name}`, async ({app, page}) => {
    await app.openPath('/camera', settings);
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.saveScreenshot(`camera-${name}`);
  });
}

test('Camera with a full disk and an unsupported control', async ({app, page}) => {
  await app.openPath('/camera', {disk: 'full', cameraDevice: 'noManualControl'});
  await app.selectOption('ISO');
  await app.pressButton('Take photo');
  await expect(page.getByText('Your phone is full')).toBeVisible();
  await app.saveScreenshot('camera-disk-full');
});

test('Camera with a photo that cannot be written', async ({app, page}) => {
  await app.openPath('/camera');
  await app.selectOption('Overhead');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage quota exceeded');
    };
  });
  await app.pressButton('Take photo');
  await expect(page.getByText('Your photo is not saved yet')).toBeVisible();
  await app.saveScreenshot('camera-unsaved');
});

test('Camera and Shot without gallery access @layout', async ({app, page}) => {
  await app.openPath('/camera', {galleryPermission: 'denied'});
  await app.selectOption('Overhead');
  await app.pressButton('Take photo');
  await expect(page.getByText('Saved in Shots only')).toBeVisible();
  await app.saveScreenshot('camera-gallery-denied');
  await app.pressButton('Shots', {exact: true});
  await app.pressButton(/^Untitled shot/);
  await expect(page.getByText('Not in your gallery')).toBeVisible();
  await app.scrollToEnd();
  await app.saveScreenshot('shot-gallery-denied');
});

test('Shots: empty and not found', async ({app, page}) => {
  await app.openPath('/shot/unknown');
  await expect(page.getByText('Shot not found')).toBeVisible();
  await app.saveScreenshot('shot-missing');
  await app.pressButton('See all shots');
  await expect(page.getByText('No shots yet')).toBeVisible();
  await app.saveScreenshot('shots-empty');
});

test('Shot whose file is missing', async ({app, page}) => {
  await seedStores(page, {shots: [{...format1Values.shots.value[0], title: 'Over the fjord'}]});
  await app.openPath('/shot/shot-1');
  await expect(page.getByText('This photo could not be opened')).toBeVisible();
  await app.saveScreenshot('shot-unreadable');
});

test('Shots after a reload: grid, viewer, editing and deletion @layout', async ({app, page}) => {
  test.slow();
  await app.openPath('/camera');
  for (const preset of ['Active', 'Overhead', 'Active']) {
    await takePhoto(app, page, preset);
  }
  await app.pressButton('RAW off');
  await takePhoto(app, page, 'Faint');

  await app.openPath('/shots');
  await page.getByRole('button', {name: 'Untitled shot'}).first().click();
  await app.pressButton('Edit name and notes');
  await page.getByRole('textbox', {name: 'Name'}).fill('Over Lake Superior');
  await page.getByRole('textbox', {name: 'Notes'}).fill('Rays came up just before eleven. No wind.');
  await app.saveScreenshot('shot-edit');
  await app.pressButton('Save', {exact: true});
  await app.saveScreenshot('shot');
  await app.pressButton('View full screen');
  await app.saveScreenshot('shot-viewer');
  await page.mouse.dblclick(160, 300, {delay: 40});
  const photo = page.getByRole('img', {name: 'Over Lake Superior'});
  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(3 * page.viewportSize().width);
  await app.saveScreenshot('shot-zoomed');
  await app.pressButton('Close');
  await app.pressButton('Delete', {exact: true});
  await app.saveScreenshot('shot-delete');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await expect(page.getByText('4 shots')).toBeVisible();
  await app.saveScreenshot('shots');
});
