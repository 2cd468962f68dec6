import type { Catalog } from '../Catalog';
import type { photos as english } from '../en/photos';

export const photos: Catalog<typeof english> = {
  sources: { camera: '撮影', library: 'アルバム' },
  name: '写真{{number}}',
  previous: '前の写真',
  next: '次の写真',
  states: {
    uploaded: '送信済み',
    unavailable: '写真を読み込めませんでした',
    pending: '未送信（端末に保存済み）',
    failed: '送信できませんでした。あとで自動的に再送します。',
  },
  retryUpload: '今すぐ再送する',
  addFailed: '写真を追加できませんでした',
  limit: '写真は{{maxCount}}枚までです。追加するには、ほかの写真を削除してください。',
  denied: {
    camera: 'カメラの使用が許可されていません',
    library: '写真へのアクセスが許可されていません',
    message: '写真を追加するには、端末の設定で許可してください。写真なしでも続けられます。',
  },
  remove: {
    action: '{{name}}を削除',
    title: 'この写真を削除しますか？',
    message: 'Keiroku で撮影した写真は、端末のアルバムには残りません。',
    confirm: '削除する',
  },
};
