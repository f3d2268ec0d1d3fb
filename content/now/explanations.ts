import type {Explanation} from 'content/explanation';

export const NOW_EXPLANATIONS = {
  verdict: {
    title: 'The verdict',
    paragraphs: [
      'Overhead: the aurora is above you. Visible: you can see it with your own eyes from a dark spot. Possible: a camera may catch it. None: it is too light, too quiet or too far away.',
      'The verdict combines NOAA’s live aurora oval with live Kp, the highest one-minute Kp of the past hour. When the live oval is unavailable, a model of it stands in.',
      'Heights are given in fists: a fist at arm’s length covers about 10° of sky.',
      'Cloud and moonlight do not change the verdict, but the advice mentions them. Town lights are not included.',
    ],
  },
  kp: {
    title: 'Kp index',
    paragraphs: [
      'How disturbed Earth’s magnetic field is, from 0 to 9. The higher it goes, the farther the aurora spreads from the poles.',
      'This is NOAA’s value for the last complete three hours. The verdict uses live Kp, which reacts within minutes and can differ.',
    ],
  },
  localK: {
    title: 'Local K',
    paragraphs: [
      'An estimate of magnetic activity where you are, from 0 to 9, updated every minute.',
      'It is calculated on your phone from the solar wind, Kp, your latitude and the time of night. It is not a measurement.',
    ],
  },
  bz: {
    title: 'Bz',
    paragraphs: [
      'The north–south direction of the solar wind’s magnetic field. South (negative) lets energy in, and north shuts it out.',
      'Below −5 nT for 20 minutes or more often leads to a bright display. It is measured up to an hour before it reaches Earth.',
    ],
  },
  windSpeed: {
    title: 'Solar wind speed',
    paragraphs: [
      'How fast particles from the Sun are streaming toward Earth. About 400 km/s (250 mi/s) is normal.',
      'Fast wind makes stronger aurora, as long as Bz points south.',
    ],
  },
  newell: {
    title: 'Newell coupling',
    paragraphs: [
      'How much energy the solar wind is feeding into Earth’s magnetic field. It combines wind speed, field strength and field direction.',
      'It is shown in thousands (k). About 4\u00a0k is average. Above 10\u00a0k for an hour usually brings a lively aurora.',
    ],
  },
  cloud: {
    title: 'Cloud cover',
    paragraphs: [
      'How much of your sky the forecast expects cloud to cover in this hour and the next. The line shows the next 12 hours.',
      'The aurora is far above every cloud, so you need gaps. At 75% or more, alerts are held back until it clears.',
    ],
  },
  scales: {
    title: 'NOAA storm scales',
    paragraphs: [
      'G is the geomagnetic storm level, from G1 (minor) to G5 (extreme). It is the one that matters for aurora.',
      'S is solar radiation and R is radio blackouts. They signal an active Sun, and a G storm can follow one to three days later.',
    ],
  },
} satisfies Record<string, Explanation>;
