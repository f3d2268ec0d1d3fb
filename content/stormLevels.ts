/** NOAA's names, indexed by scale level. */
export const STORM_LEVEL_NAMES = ['None', 'Minor', 'Moderate', 'Strong', 'Severe', 'Extreme'];
