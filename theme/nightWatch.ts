/** Red light preserves night vision. Both text colors have a contrast of at least 4.5 on `background`. */
export const NIGHT_WATCH_COLORS = {
  background: '#000000',
  text: '#F5382B',
  mutedText: '#DD3327',
  line: '#4F110C',
};
