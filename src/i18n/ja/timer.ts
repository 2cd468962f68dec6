import type { Catalog } from '../Catalog';
import type { timer as english } from '../en/timer';

export const timer: Catalog<typeof english> = {
  title: '430タイマー',
  kinds: { drive: '運転', rest: '休憩' },
  actions: { startDrive: '運転開始', startRest: '休憩開始', stop: '終了' },
  levels: { normal: '連続運転時間', warning: 'そろそろ休憩を', alert: '連続運転4時間' },
  stopWithin: '休憩まで\nあと{{timeLeft}}',
  stopNow: '安全な場所で\nすぐに休憩を',
  countedRest: '休憩 {{minutes}} / {{requiredMinutes}}分',
  duration: {
    minutes: '{{minutes}}分',
    hours: '{{hours}}時間',
    hoursAndMinutes: '{{hours}}時間{{minutes}}分',
  },
  resting: {
    counted: '休憩に加算中',
    notCounted: '10分以上で加算',
    headline: 'リセットまで\nあと{{timeLeft}}',
  },
  rested: {
    badge: '休憩完了',
    headline: '連続運転時間を\nリセット済み',
    caption: '次の休憩は4時間以内',
  },
  gauge: {
    limit: '上限 {{limit}}',
    driveLabel: '連続運転 {{value}}、上限 {{limit}}',
    restLabel: '休憩 {{value}}',
  },
  idle: {
    rule: '運転4時間以内に30分の休憩',
    driven: '連続運転 {{duration}}',
    restNeeded: '運転の前に休憩が必要です',
  },
  noSegments: '運転・休憩の記録はまだありません。',
  row: { range: '{{start}} 〜 {{end}}', running: '計測中', noEnd: '終了時刻なし' },
  sheet: {
    add: '運転・休憩を追加',
    edit: '運転・休憩を編集',
    kind: '種類',
    start: '開始',
    end: '終了',
    location: '休憩した地点',
    runningHint: '未設定のままにすると計測を続けます。',
  },
  delete: {
    action: 'この区間を削除',
    title: 'この区間を削除しますか？',
    message: '業務記録と430タイマーの計算から除かれます。',
  },
  abandoned: {
    title: 'タイマーが動いたままです',
    messages: {
      drive: '{{start}}に始めた運転の終了時刻を入力してください。それまでは集計しません。',
      rest: '{{start}}に始めた休憩の終了時刻を入力してください。それまでは集計しません。',
    },
    action: '終了時刻を入力',
    sheetTitle: '終了時刻を入力',
  },
  warnings: {
    not_permitted: {
      title: 'この車両は運行できません',
      message: '日常点検の法定項目に不良があります。整備を済ませてから運転してください。',
      reason: '点検結果が運行不可',
    },
    alcohol: {
      title: 'アルコールが検知されています',
      message: '点呼でアルコールが検知されました。酒気帯び運転は法律で禁止されています。',
      reason: 'アルコール検知',
    },
    no_inspection: {
      title: '先に日常点検をしてください',
      message: '日常点検の記録がありません。運行前の点検は法令上の義務です。',
      reason: '日常点検が未記録',
    },
    no_pre_roll_call: {
      title: '先に点呼をしてください',
      message: '業務前点呼の記録がありません。出発前の点呼は法令上の義務です。',
      reason: '業務前点呼が未記録',
    },
  },
  dismissal: {
    notice: '運転すると業務記録のメモに残ります。',
    confirm: 'それでも運転する',
    cancel: '運転しない',
    note: '{{time}} 警告を確認のうえ運転開始（{{reasons}}）',
    separator: '、',
  },
  reportFull: {
    note: {
      title: '業務記録のメモがいっぱいです',
      message:
        '警告を確認した記録をメモに追記できないため、タイマーを開始していません。メモを短くしてから、もう一度開始してください。',
    },
    segments: {
      title: '運転・休憩が上限の{{maxCount}}件です',
      message:
        '終了メーターを入力してこの業務記録を保存すると、続きを新しい業務記録で計測できます。',
    },
    open: '業務記録を開く',
  },
  errors: {
    noDuration: '開始より後の時刻を指定してください',
    tooLong: '1つの区間は24時間までです',
    overlap: 'ほかの運転・休憩と時間が重なっています',
    overlapWithOtherReport: '別の業務記録の運転・休憩と時間が重なっています',
  },
};
