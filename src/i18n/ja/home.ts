import type { Catalog } from '../Catalog';
import type { home as english } from '../en/home';

export const home: Catalog<typeof english> = {
  greetings: {
    morning: 'おはようございます',
    afternoon: 'おつかれさまです',
    evening: 'おつかれさまです',
  },
  progress: '記録 {{doneCount}} / {{stepCount}}',
  nextStep: '次にやること',
  switchVehicle: '車両を切り替える、{{plate}}',
  chooseVehicle: '車両を選択',
  manageVehicles: '車両を管理',
  steps: {
    inspection: {
      title: '日常点検',
      hint: '出発の前に',
      prompt: '出発の前に車両を点検',
      action: '日常点検へ',
    },
    preRollCall: {
      title: '業務前点呼',
      hint: '出発の前に',
      prompt: '出発の前に点呼を記録',
      action: '業務前点呼へ',
    },
    report: {
      title: '業務記録',
      hint: '走行距離と売上',
      prompt: '業務記録を仕上げる',
      action: '業務記録へ',
    },
    postRollCall: {
      title: '業務後点呼',
      hint: '業務の終わりに',
      prompt: '最後に点呼を記録',
      action: '業務後点呼へ',
    },
  },
  repair: { prompt: '整備が済むまで運行できません', action: '点検結果を確認' },
  alcohol: { prompt: '酒気帯びでは運転できません', action: '点呼の記録を確認' },
  drivePrompt: '出発するときにタイマーを開始',
  activities: { drive: '運転中', rest: '休憩中' },
  openRunningReport: '{{report}}の記録を開く',
  fromMeter: '{{meter}} から',
  complete: { title: '記録がすべてそろいました', message: '安全運転おつかれさまでした' },
  recorded: '記録済み',
  flagged: '要注意',
  inProgress: '記録中',
  allOk: 'すべて良好',
  defects: '不良{{defectCount}}件',
  noDetector: '検知器なし',
  setup: { caption: 'はじめに', prompt: '車両を登録して記録を開始', action: '車両を登録' },
  firstPull: { failed: '記録を読み込めませんでした' },
  incompleteDay: { title: '{{date}}の記録が未完了です', message: '忘れないうちに入力しましょう' },
  nightShift: {
    title: '{{date}}の業務を表示しています',
    message: 'この日の業務がまだ終了していません。今日の記録ではありません。',
    startToday: '今日の業務を始める',
  },
  shortcuts: { accident: '事故の記録', export: '書き出し', recordCheck: '記録もれ確認' },
};
