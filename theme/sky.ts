/** The colors of the drawn sky, from zenith to horizon, at ascending sun altitudes. */
export const SKY_GRADIENTS = [
  {sunAltitude: -16, colors: ['#050815', '#091428', '#0F2A3C']},
  {sunAltitude: -9, colors: ['#091130', '#182555', '#4A4574']},
  {sunAltitude: -2, colors: ['#14275C', '#3C4B8E', '#C9806C']},
  {sunAltitude: 4, colors: ['#173672', '#3F62A6', '#D9A57C']},
  {sunAltitude: 14, colors: ['#17458C', '#2F6DB8', '#7DB3DE']},
];

export const SKY_COLORS = {
  star: '#EAF0FF',
  farRidge: '#0C1526',
  nightCloud: '#39435A',
  overcast: '#1C2438',
  dayCloud: '#B7C2D6',
  curtainTop: '#7B3FD0',
  curtainMiddle: '#23B893',
  curtainBase: '#63F5AC',
  curtainFringe: '#F27BD4',
} as const;
