import {applyAlpha} from 'theme/colors';

export const CAMERA_COLORS = {
  /** Behind text on a picture. The `text` color keeps a contrast of 4.5 on it, even over white. */
  scrim: applyAlpha('background', 0.72),
  scrimBorder: applyAlpha('text', 0.16),
  rulerTick: applyAlpha('text.muted', 0.4),
} as const;
