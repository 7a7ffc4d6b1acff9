/** Joins whole translated sentences into a paragraph, omitting those that are `false`. */
export function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}
