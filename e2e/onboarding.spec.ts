import {expect, test} from 'e2e/fixtures';

const STEPS = [
  {name: 'welcome', buttonName: 'Get started'},
  {name: 'location', buttonName: 'Use my location'},
  {name: 'background', buttonName: 'Allow in the background'},
  {name: 'notifications', buttonName: 'Turn on alerts'},
];

async function openLocationPicker(app, page) {
  await app.openPath('/', {onboarded: false, locationPermission: 'willDeny'});
  await app.pressButton('Get started');
  await app.pressButton('Use my location');
  await expect(page.getByText('Location access is off')).toBeVisible();
}

test('onboarding leads to a storm night @layout', async ({app, page}) => {
  await app.openPath('/', {onboarded: false});
  for (const {name, buttonName} of STEPS) {
    const button = page.getByRole('button', {name: buttonName});
    await expect(button).toBeVisible();
    await app.saveScreenshot(`onboarding-${name}`);
    await button.click();
  }
  await expect(page.getByRole('heading', {name: 'Visible'})).toBeVisible();
});

test('the location picker searches @layout', async ({app, page}) => {
  await openLocationPicker(app, page);
  await app.saveScreenshot('picker-empty');
  await page.getByLabel('Town or city').fill('tro');
  await expect(page.getByText('Tromsø', {exact: true})).toBeVisible();
  await app.saveScreenshot('picker-results');
});

test('the location picker names an invalid coordinate', async ({app, page}) => {
  await openLocationPicker(app, page);
  await app.selectOption('Coordinates');
  await page.getByLabel('Latitude').fill('94,15');
  await page.getByLabel('Longitude').fill('−21.9');
  await app.pressButton('Use these coordinates');
  await expect(page.getByText('Latitude must be between')).toBeVisible();
  await app.saveScreenshot('picker-coordinates');
});
