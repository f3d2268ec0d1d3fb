export const PRIVACY_TERMS = [
  {
    title: 'No account, no ads, no tracking',
    text: 'The app has no server and no analytics. Your places, settings, alerts and photos are stored on your phone.',
  },
  {
    title: 'Your exact position stays with you',
    text: 'Visibility, alerts and place search all run on your phone. For the cloud forecast, Open-Meteo gets each place rounded to 0.1°, about 11 km or 7 miles.',
  },
  {
    title: 'What the data services see',
    text: 'Like any website, NOAA, NASA and Open-Meteo see your IP address. NOAA and NASA are never sent a location.',
  },
  {
    title: 'What the standard map reveals',
    text: 'Its tiles come from Apple or Google, who see the area you view. Google’s Maps SDK also collects device details, your IP address and crash data. The polar map is drawn on your phone and sends nothing.',
  },
];

export interface DataCredit {
  name: string;
  contribution: string;
  url: string;
}

export const DATA_CREDITS: DataCredit[] = [
  {
    name: 'NOAA Space Weather Prediction Center',
    contribution: 'Kp, solar wind, the aurora oval, storm scales and GOES',
    url: 'https://www.swpc.noaa.gov/',
  },
  {name: 'NASA DONKI', contribution: 'Storm events', url: 'https://ccmc.gsfc.nasa.gov/tools/DONKI/'},
  {
    name: 'Weather data by Open-Meteo.com',
    contribution: 'Cloud forecasts. CC\u00a0BY\u00a04.0',
    url: 'https://open-meteo.com/',
  },
  {
    name: 'GFZ Helmholtz Centre for Geosciences',
    contribution: 'Kp since 1932, reduced to daily peaks. Matzka et al. (2021). CC\u00a0BY\u00a04.0',
    url: 'https://doi.org/10.5880/Kp.0001',
  },
  {name: 'GeoNames', contribution: 'A selection of its towns. CC\u00a0BY\u00a04.0', url: 'https://www.geonames.org/'},
  {name: 'Natural Earth', contribution: 'Map outlines. Public domain', url: 'https://www.naturalearthdata.com/'},
  {
    name: 'World Magnetic Model',
    contribution: 'Earth’s magnetic field, by NOAA NCEI and the British Geological Survey',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
];

export const DATA_LICENSE: DataCredit = {
  name: 'Creative Commons BY 4.0',
  contribution: 'For Open-Meteo, GFZ and GeoNames',
  url: 'https://creativecommons.org/licenses/by/4.0/',
};
