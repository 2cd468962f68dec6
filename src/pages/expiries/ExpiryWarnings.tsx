export function ExpiryWarnings(): null {
  return null;
}
