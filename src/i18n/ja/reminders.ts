import type { Catalog } from '../Catalog';
import type { reminders as english } from '../en/reminders';

export const reminders: Catalog<typeof english> = {
  title: 'リマインダー',
  add: 'リマインダーを追加',
  addAction: '追加する',
  edit: 'リマインダーを編集',
  save: '保存する',
  recordType: 'お知らせする記録',
  recordTypes: {
    inspection: '日常点検',
    pre_roll_call: '業務前点呼',
    post_roll_call: '業務後点呼',
    work_report: '業務記録',
  },
  weekdays: '曜日',
  weekdaySeparator: '・',
  presets: { everyDay: '毎日', mondayToFriday: '月〜金', mondayToSaturday: '月〜土' },
  enabled: '通知する',
  toggle: '{{time}}の{{name}}',
  unscheduled: '通知できません',
  empty: {
    title: 'リマインダーはありません',
    message: '曜日と時刻を決めておくと、点検・点呼・業務記録の時間にお知らせします。',
  },
  delete: {
    action: 'このリマインダーを削除',
    title: 'このリマインダーを削除しますか？',
    message: 'ログイン中のすべての端末で通知が止まります。',
  },
};
