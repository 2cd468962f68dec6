export const notices = {
  title: 'Notices',
  unread: 'Unread',
  openWithUnread: 'Notices, {{unreadCount}} unread',
  loadFailed: 'Could not load the notices',
  categories: { legal: 'Legal', update: 'Updates', news: 'News' },
  withdrawn: { title: 'This notice was withdrawn', message: 'Go back to see the current notices.' },
  empty: {
    title: 'No notices',
    message: 'Changes in the law, app updates and industry news appear here.',
  },
} as const;
