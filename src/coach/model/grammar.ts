/** Fixed text, or a list of texts of which the model writes one. The first of a list is code's own choice. */
export type Template = readonly (string | readonly string[])[];

/** GBNF strings take JSON's escapes. Only the catalog's and the coach's own words ever reach a grammar. */
const literal = (text: string): string => JSON.stringify(text);

export function grammarFor(template: Template): string {
  const parts = template.map(part =>
    typeof part === 'string' ? literal(part) : `(${part.map(literal).join(' | ')})`,
  );
  return `root ::= ${parts.join(' ')}\n`;
}

const LITERAL = '"(?:[^"\\\\]|\\\\.)*"';
const FIRST_OF_EACH = new RegExp(`\\((${LITERAL})(?: \\| ${LITERAL})*\\)|(${LITERAL})`, 'g');

/** What a grammar yields when every choice is code's own, against which the model's part is measured. */
export function firstChoiceOf(grammar: string): string {
  return [...grammar.matchAll(FIRST_OF_EACH)]
    .map(([, choice, fixed]) => JSON.parse(choice ?? fixed) as string)
    .join('');
}
