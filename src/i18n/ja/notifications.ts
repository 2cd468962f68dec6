import type { Catalog } from '../Catalog';
import type { notifications as english } from '../en/notifications';

export const notifications: Catalog<typeof english> = {
  channels: {
    driving: '連続運転の休憩（430ルール）',
    expiry: '期限のお知らせ',
    reminder: '記録のリマインダー',
  },
  driving: {
    warning: {
      title: '30分以内に休憩してください',
      body: '連続運転が3時間30分になりました。安全に停車できる場所を探しましょう。',
    },
    alert: {
      title: '連続運転が4時間になりました',
      body: '安全な場所に停車して、合計30分以上の休憩をとってください。',
    },
  },
  expiry: { warning: '{{name}}の期限まであと{{dayCount}}日です', due: '{{name}}の期限は今日です' },
  reminder: {
    inspection: { title: '日常点検の時間です', body: '出発の前に車両を点検しましょう。' },
    pre_roll_call: {
      title: '業務前点呼の時間です',
      body: '出発の前に、アルコールチェックと体調を記録しましょう。',
    },
    post_roll_call: {
      title: '業務後点呼の時間です',
      body: 'アルコールチェックを記録して、業務を終えましょう。',
    },
    work_report: {
      title: '業務記録の時間です',
      body: '走行距離・配達件数・売上を記録しましょう。',
    },
  },
  banner: {
    off: {
      title: '通知がオフになっています',
      all: 'リマインダー、期限、休憩のお知らせが届きません。リマインダーの設定は保存されます。',
      driving: '3時間30分と4時間の休憩のお知らせが届きません。',
      allow: '通知を許可する',
    },
    inexact: {
      title: '通知が遅れることがあります',
      all: '時間どおりに届くよう、「アラームとリマインダー」を許可してください。',
      driving:
        '休憩のお知らせが時間どおりに届くよう、「アラームとリマインダー」を許可してください。',
      allow: 'アラームを許可する',
    },
    failed: {
      title: '予約できなかった通知があります',
      message: '端末が通知を受け付けませんでした。アプリを開くたびに再試行します。',
    },
    overLimit: {
      title: '通知できないリマインダーがあります',
      message:
        '端末に予約できる通知は64件までです。リマインダーをオフにするか、曜日を減らしてください。',
    },
  },
};
