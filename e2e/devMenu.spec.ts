import {expect, test} from 'e2e/fixtures';

test('the developer menu switches the scenario', async ({app, page}) => {
  await app.openPath('/now', {overlay: true});
  await app.pressButton('Sample data');
  await app.saveScreenshot('dev-menu');
  await app.selectOption('Southern hemisphere');
  await expect(page.getByText('Hobart', {exact: true})).toBeVisible();
});

test('the developer menu reports the outcome of a check', async ({app, page}) => {
  await app.openPath('/now', {overlay: true, scenario: 'quiet'});
  await app.pressButton('Sample data');
  await app.pressButton('Run a background check');
  await expect(page.getByText(/^Verdict: None.*No new alert/)).toBeVisible();
  await app.saveScreenshot('dev-menu-check');
});

test('a change of scenario clears the alert log', async ({app, page}) => {
  await app.openPath('/alert-log', {overlay: true});
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
  await app.saveScreenshot('dev-banner');
  await app.pressButton('Sample data');
  await app.selectOption('Quiet');
  await expect(page.getByText('No alerts yet')).toBeVisible();
});

test('a wide window keeps the app at phone size', async ({app, page}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await app.openPath('/now', {overlay: true});
  await expect(page.getByText('Best tonight')).toBeVisible();
  expect(await page.getByTestId('now-screen').boundingBox()).toMatchObject({width: 390});
  await app.saveScreenshot('dev-wide-window');
});
