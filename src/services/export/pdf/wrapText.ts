// A line can break after each of these: a line feed, a Latin word, or one other character.
// Closing punctuation and small kana stay with what precedes them, as do opening brackets with
// what follows.
const UNBREAKABLE_RUN =
  /\n|[（「『]*(?:[!-~]+|[^\n])[、。，．・：）」』！？ーっゃゅょァィゥェォッャュョ]* */gu;

const NARROW_CHARACTERS = " .,:;'!|/()-fijlrt";
const WIDE_CHARACTERS = 'MWmw@%';

/** Upper bounds, in em, for the ASCII characters of Helvetica, Roboto and Arial. */
const ASCII_WIDTHS = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  if (NARROW_CHARACTERS.includes(character)) return 0.36;
  if (WIDE_CHARACTERS.includes(character)) return 1;
  return /[A-Z&]/.test(character) ? 0.78 : 0.59;
});

/** Any other UTF-16 code unit counts as full-width, so an emoji counts twice. */
function measureText(text: string): number {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += ASCII_WIDTHS[text.charCodeAt(index)] ?? 1;
  }
  return width;
}

/**
 * Estimates the lines of `text` in a box of `maxWidth` em, erring towards more lines.
 * The lines concatenate to `text`.
 */
export function wrapText(text: string, maxWidth: number): string[] {
  if (!text.includes('\n') && measureText(text) <= maxWidth) return [text];

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function endLine(): void {
    lines.push(line);
    line = '';
    lineWidth = 0;
  }

  function appendText(part: string, partWidth: number): void {
    if (line && lineWidth + partWidth > maxWidth) endLine();
    line += part;
    lineWidth += partWidth;
  }

  for (const run of text.match(UNBREAKABLE_RUN) ?? []) {
    const runWidth = measureText(run);
    if (run === '\n') {
      line += run;
      endLine();
    } else if (runWidth <= maxWidth) {
      appendText(run, runWidth);
    } else {
      if (line) endLine();
      for (const character of run) appendText(character, measureText(character));
    }
  }
  if (line) endLine();
  return lines;
}
