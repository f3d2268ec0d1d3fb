import type {PaintName} from 'theme/widgets';
import {drawLock, drawStars} from 'widgets/drawings/icons';
import {drawHeader, MARGIN, TEXT_STYLES} from 'widgets/drawings/layout';
import {drawSky} from 'widgets/drawings/sky';
import {createCircle, createText, type Drawing, type Primitive} from 'widgets/primitives';

export type MessageState = 'noData' | 'locked';

interface Message {
  title: string;
  action: string;
  icon: Primitive[];
  tint: PaintName;
}

const BADGE_RADIUS = 21;
const ICON_TRANSFORM = {x: MARGIN + BADGE_RADIUS, y: 60, scale: 1};

export const MESSAGES: Record<MessageState, Message> = {
  noData: {title: 'No data yet', action: 'Tap to open the app', icon: drawStars(ICON_TRANSFORM), tint: 'accentTint'},
  locked: {title: 'Pro required', action: 'Tap to unlock', icon: drawLock(ICON_TRANSFORM), tint: 'proTint'},
};

export function drawMessage(widgetName: string, state: MessageState): Drawing {
  const {title, action, icon, tint} = MESSAGES[state];
  return {
    shared: [
      ...drawSky('nightSky'),
      drawHeader(widgetName),
      createCircle(tint, ICON_TRANSFORM.x, ICON_TRANSFORM.y, BADGE_RADIUS),
      ...icon,
      createText(title, MARGIN, 134, TEXT_STYLES.metric),
      createText(action, MARGIN, 154, {...TEXT_STYLES.body, paint: 'text.muted'}),
    ],
    small: [],
    medium: [],
  };
}
