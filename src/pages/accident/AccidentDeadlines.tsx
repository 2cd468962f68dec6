export function AccidentDeadlines(): null {
  return null;
}
