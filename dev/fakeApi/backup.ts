import type { FakeState } from './FakeState';

export function takeBackup(state: FakeState): () => void {
  const copies = [...state.accountsByEmail.values()].map((account) => ({
    account,
    content: {
      user: { ...account.user },
      records: new Map(account.records),
      revisions: [...account.revisions],
      media: new Map(account.media),
    },
  }));
  return () => copies.forEach(({ account, content }) => Object.assign(account, content));
}
