export function appendNoteLine(note: string | null | undefined, line: string): string {
  return [note?.trimEnd(), line].filter(Boolean).join('\n');
}

/** Adds to `edited` the text that was appended to the stored note between `before` and `after`. */
export function mergeNote(edited: string, before: string, after: string): string {
  const appended = after.startsWith(before) ? after.slice(before.length).trim() : '';
  return edited.includes(appended) ? edited : appendNoteLine(edited, appended);
}
