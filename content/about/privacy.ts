export const PRIVACY_TERMS = [
  {
    title: 'No account, no ads, no tracking',
    text: 'The app has no server and no analytics. Your locations, settings, alerts and photos are stored on your phone.',
  },
  {
    title: 'Your exact position stays with you',
    text: 'Visibility, alerts and location search all run on your phone. For the cloud forecast, Open-Meteo gets each location rounded to 0.1°, about 11 km or 7 miles.',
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
