import {expect, test} from 'e2e/fixtures';

test('the developer menu switches the scenario', async ({app, page}) => {
  await app.openPath('/now', {overlay: true});
  await app.pressButton('Sample data');
  await app.saveScreenshot('dev-menu');
  await app.selectOption('Southern hemisphere');
  await expect(page.getByText('Hobart', {exact: true})).toBeVisible();
});

test('a wide window keeps the app at phone size', async ({app, page}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await app.openPath('/now', {overlay: true});
  await expect(page.getByText('Best tonight')).toBeVisible();
  expect(await page.getByTestId('now-screen').boundingBox()).toMatchObject({width: 390});
  await app.saveScreenshot('dev-wide-window');
});
