/** The text of the sheet that an ExplanationButton opens. */
export interface Explanation {
  title: string;
  paragraphs: string[];
}
