/** The text of one data point of a chart. */
export interface Readout {
  /** For example "Sat 23:00". */
  label: string;
  /** For example "Kp 6.7 · G3". */
  value: string;
}
