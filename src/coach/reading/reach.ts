/** How long the changes that are read will hold: for this workout, for today, or until they are lifted. */
export type Reach = 'workout' | 'today' | 'lasting';

export const FOR_NOW =
  /\b(today|tonight|this (morning|evening|time|week|weekend)|right now|for now|at the moment|taken|busy|in use|occupied|forgot|hotel|travel\w*|vacation|holiday|trip|using|hogging|closed|asleep|sleeping|napping)\b/;
