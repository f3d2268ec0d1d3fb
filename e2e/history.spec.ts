// These tests expect no particular Kp values, so that they pass with the generated archive and with the sample.
import {expect, test} from 'e2e/fixtures';

const STATES = [
  {name: 'offline', settings: {scenario: 'offlineWithoutCache'}, expectedText: 'Offline. Storm reports are missing'},
  {name: 'failing', settings: {scenario: 'allFeedsFailing'}, expectedText: 'NASA is not answering'},
  {name: 'loading', settings: {scenario: 'loading'}, expectedText: 'Loading recent days'},
];

async function chooseOptions(app, ...labels) {
  await app.pressButton('choose month and year');
  for (const name of labels) {
    await app.selectOption(name, {exact: true});
  }
}

test('History opens at the current month', async ({app, page}) => {
  await app.openPath('/history');
  await expect(page.getByText(/^Peak Kp .* October$/)).toBeVisible();
  await app.saveScreenshot('history-current');
});

test('History in May 2024 @layout', async ({app, page}) => {
  await app.openPath('/history');
  await chooseOptions(app, 'May', '2024');
  await expect(page.getByRole('heading', {name: 'May 2024'})).toBeVisible();
  await app.saveScreenshot('history');
  await page.getByTestId('month-chart').click({position: {x: 120, y: 80}});
  await expect(page.getByText(/^\w{3} \d+ May 2024$/)).toBeVisible();
  await app.saveScreenshot('history-readout');
  await app.scrollToEnd();
  await app.saveScreenshot('history-end');
});

test('History reaches 1932 in three taps @layout', async ({app, page}) => {
  await app.openPath('/history');
  await chooseOptions(app, '1930s');
  await app.saveScreenshot('history-picker');
  await app.selectOption('1932');
  await expect(page.getByRole('heading', {name: 'October 1932'})).toBeVisible();
  await app.scrollToEnd();
  await app.saveScreenshot('history-1932');
});

test('History selects the month under a tap on the calendar', async ({app, page}) => {
  await app.openPath('/history');
  await chooseOptions(app, '2000s', '2009');
  await page.getByTestId('year-calendar').click({position: {x: 150, y: 196}});
  await expect(page.getByRole('heading', {name: 'December 2009'})).toBeVisible();
  await app.scrollToEnd();
  await app.saveScreenshot('history-quiet-month');
});

test('History scrolls to the calendar of a record storm', async ({app, page}) => {
  await app.openPath('/history');
  await page.getByRole('button', {name: 'Show the storm of'}).nth(2).click();
  await expect(page.getByRole('heading', {name: /storm days in/})).toBeInViewport();
  await app.saveScreenshot('history-record-storm');
});

for (const {name, settings, expectedText} of STATES) {
  test(`History: ${name}`, async ({app, page}) => {
    await app.openPath('/history', settings);
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.saveScreenshot(`history-${name}`);
    await app.scrollToEnd();
    await app.saveScreenshot(`history-${name}-end`);
  });
}
