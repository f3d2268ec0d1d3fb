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
