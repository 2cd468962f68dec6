export function NotificationPermissionBanner(): null {
  return null;
}
