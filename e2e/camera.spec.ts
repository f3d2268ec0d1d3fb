import {expect, test} from 'e2e/fixtures';

const SAVED_MESSAGE = 'Saved to Shots and your gallery.';
const STATES = [
  {name: 'denied', settings: {cameraPermission: 'denied'}, expectedText: 'Camera access is off'},
  {name: 'missing', settings: {cameraDevice: 'none'}, expectedText: 'No camera found'},
  {name: 'automatic', settings: {cameraDevice: 'noManualControl'}, expectedText: 'No manual shutter'},
];

function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

function selectOption(page, name) {
  return page.getByRole('radio', {name}).click();
}

/** Checks on every frame, because a phase of a capture can be shorter than the polling interval of `expect`. */
function waitForText(page, text) {
  return page.waitForFunction(expectedText => document.body.innerText.includes(expectedText), text);
}

async function takePhoto(page, preset) {
  await selectOption(page, preset);
  await pressButton(page, 'Take photo');
  await waitForText(page, SAVED_MESSAGE);
  await expect(page.getByText(SAVED_MESSAGE)).toBeHidden();
}

test('Camera from the first visit to a stack @layout', async ({app, page}) => {
  await app.openPath('/camera', {cameraPermission: 'willGrant'});
  await expect(page.getByText('Catch the aurora')).toBeVisible();
  await app.saveScreenshot('camera-intro');
  await pressButton(page, 'Use the camera');
  await app.saveScreenshot('camera-starting');
  await selectOption(page, 'Faint');
  await expect(page.getByText('10 × 1 s')).toBeVisible();
  await app.saveScreenshot('camera-ready');
  await pressButton(page, 'Take photo');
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
  await selectOption(page, 'Focus');
  await pressButton(page, 'Decrease Focus');
  await app.saveScreenshot('camera-focus');
  await pressButton(page, 'Calibrate');
  await app.saveScreenshot('camera-calibration');
  await pressButton(page, 'Close');
  await pressButton(page, /^Explain/);
  await app.saveScreenshot('camera-plan');
});

test('Camera with a long shutter and RAW', async ({app, page}) => {
  await app.openPath('/camera', {cameraDevice: 'longShutterWithRaw'});
  await pressButton(page, 'RAW off');
  await selectOption(page, 'White balance');
  await app.saveScreenshot('camera-long-shutter');
  await pressButton(page, 'Take photo');
  await expect(page.getByText('JPEG saved')).toBeVisible();
  await app.saveScreenshot('camera-raw');
  await pressButton(page, 'Cancel');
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
  await selectOption(page, 'ISO');
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Your phone is full')).toBeVisible();
  await app.saveScreenshot('camera-disk-full');
});

test('Camera with a photo that cannot be written', async ({app, page}) => {
  await app.openPath('/camera');
  await selectOption(page, 'Overhead');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage quota exceeded');
    };
  });
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Your photo is not saved yet')).toBeVisible();
  await app.saveScreenshot('camera-unsaved');
});

test('Camera and Shot without gallery access @layout', async ({app, page}) => {
  await app.openPath('/camera', {galleryPermission: 'denied'});
  await selectOption(page, 'Overhead');
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Saved in Shots only')).toBeVisible();
  await app.saveScreenshot('camera-gallery-denied');
  await pressButton(page, 'Shots');
  await pressButton(page, /^Untitled shot/);
  await expect(page.getByText('Not in your gallery')).toBeVisible();
  await app.scrollToEnd();
  await app.saveScreenshot('shot-gallery-denied');
});

test('Shots: empty and not found', async ({app, page}) => {
  await app.openPath('/shot/unknown');
  await expect(page.getByText('Shot not found')).toBeVisible();
  await app.saveScreenshot('shot-missing');
  await pressButton(page, 'See all shots');
  await expect(page.getByText('No shots yet')).toBeVisible();
  await app.saveScreenshot('shots-empty');
});

test('Shots after a reload: grid, viewer, editing and deletion @layout', async ({app, page}) => {
  test.slow();
  await app.openPath('/camera');
  for (const preset of ['Active', 'Overhead', 'Active']) {
    await takePhoto(page, preset);
  }
  await pressButton(page, 'RAW off');
  await takePhoto(page, 'Faint');

  await app.openPath('/shots');
  await page.getByRole('button', {name: 'Untitled shot'}).first().click();
  await pressButton(page, 'Edit name and notes');
  await page.getByRole('textbox', {name: 'Name'}).fill('Over Lake Superior');
  await page.getByRole('textbox', {name: 'Notes'}).fill('Rays came up just before eleven. No wind.');
  await app.saveScreenshot('shot-edit');
  await pressButton(page, 'Save');
  await app.saveScreenshot('shot');
  await pressButton(page, 'View full screen');
  await app.saveScreenshot('shot-viewer');
  await page.mouse.dblclick(160, 300, {delay: 40});
  const photo = page.getByRole('img', {name: 'Over Lake Superior'});
  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(3 * page.viewportSize().width);
  await app.saveScreenshot('shot-zoomed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete');
  await app.saveScreenshot('shot-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await expect(page.getByText('4 shots')).toBeVisible();
  await app.saveScreenshot('shots');
});
