import {StyleSheet} from 'react-native';

import {NIGHT_WATCH_COLORS} from 'theme/nightWatch';

export const RED_TEXT = StyleSheet.create({
  primary: {color: NIGHT_WATCH_COLORS.text},
  muted: {color: NIGHT_WATCH_COLORS.mutedText},
});
