export function NoticesButton(): null {
  return null;
}
