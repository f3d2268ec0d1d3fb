import {fireEvent, screen} from '@testing-library/react-native';

import {createAppServices, pressButton, renderApp} from 'tests/renderApp';

async function renderMore() {
  const services = await createAppServices({scenario: 'daylight'});
  await renderApp(services, 'more');
  return services;
}

it.each([
  'Alerts & Settings',
  'Night Watch',
  'Locations',
  'Forecast',
  'Planning',
  'History',
  'Shots',
  'Widgets',
  'Aurora Alert Pro',
  'About',
])('opens %s', async title => {
  await renderMore();

  await pressButton(new RegExp(title));

  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
});

it('links to the CC BY 4.0 license from About', async () => {
  const services = await renderMore();
  await pressButton(/About/);

  await fireEvent.press(screen.getByRole('link', {name: /^Creative Commons/}));

  expect(services.system.openedUrls).toEqual(['https://creativecommons.org/licenses/by/4.0/']);
});

it('shows the copyright and the license text of a package', async () => {
  await renderMore();
  await pressButton(/About/);
  await pressButton(/^Open-source licenses/);

  await pressButton(/^css-select/);

  expect(screen.getByText('Copyright (c) Felix Böhm')).toBeOnTheScreen();
  expect(screen.getByText(/Redistribution and use in source and binary forms/)).toBeOnTheScreen();
});
