import {expect, test} from 'e2e/fixtures';

test('More leads to About and the licenses @layout', async ({app, page}) => {
  await app.openPath('/more');
  await expect(page.getByText('Watching Duluth')).toBeVisible();
  await app.saveScreenshot('more');

  await app.pressButton('About');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await app.saveScreenshot('about');
  await app.scrollToEnd();
  await app.saveScreenshot('about-end');

  await app.pressButton('Open-source licenses');
  await app.saveScreenshot('licenses');
  await app.pressButton('css-select');
  await expect(page.getByText('Redistribution and use')).toBeVisible();
  await app.saveScreenshot('licenses-text');
});
