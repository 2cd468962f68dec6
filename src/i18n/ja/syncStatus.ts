import type { Catalog } from '../Catalog';
import type { syncStatus as english } from '../en/syncStatus';

export const syncStatus: Catalog<typeof english> = {
  title: '同期',
  syncNow: '今すぐ同期',
  synced: 'すべて同期済み',
  offline: 'オフライン',
  failed: '同期できませんでした',
  pending_one: '同期待ちの記録が{{count}}件',
  pending_other: '同期待ちの記録が{{count}}件',
  rejected_one: '修正が必要な記録が{{count}}件',
  rejected_other: '修正が必要な記録が{{count}}件',
  savedOnPhone: 'この端末に保存済みです',
  worksOffline: '圏外でもそのまま記録できます',
  lastSynced: '最終同期 {{time}}',
  neverSynced: 'まだ同期していません',
  needsCorrection: '修正が必要な記録',
  explanation: '記録はまずこの端末に保存され、電波が届くと自動で送信されます。',
  clock: {
    title: '端末の時計がずれています',
    message:
      '正しい時刻と約{{minutes}}分の差があります。正確に記録するため、日付と時刻の自動設定をオンにしてください。',
  },
};
