import type { Catalog } from '../Catalog';
import type { rollCall as english } from '../en/rollCall';

export const rollCall: Catalog<typeof english> = {
  phases: { pre: '業務前点呼', post: '業務後点呼' },
  save: '点呼を保存',
  usual: 'いつもどおり',
  usualHint: {
    pre: '0.00 mg/L・体調良好・疲れなし・指示なし',
    post: '0.00 mg/L・体調良好・疲れなし・異常なし',
  },
  at: '実施日時',
  atOutOfRange: '業務日かその翌日の時刻にしてください',
  beforePreRollCall: '業務前点呼より前の時刻です。日付をまたいだ場合は翌日を選んでください',
  method: '方法',
  methods: { face_to_face: '対面', phone: '電話', self: '自分で実施' },
  conductorName: '点呼執行者',
  sections: { conduct: '日時と方法', details: '確認・連絡事項' },
  detectorUsed: 'アルコール検知器を使用',
  alcohol: '検知器の数値',
  detectorRequired: 'アルコール検知器での確認が法令で義務づけられています',
  health: '健康状態',
  healthLevels: { good: '良好', fair: 'ふつう', poor: '不調' },
  fatigue: '疲労度（1 元気 〜 5 とても疲れている）',
  sleepHours: '睡眠時間',
  hours: '時間',
  inspectionConfirmed: '日常点検の実施を確認',
  inspectionMissing: 'この日の日常点検はまだ記録されていません',
  instructions: '指示事項',
  noInstructions: '特になし',
  operationReport: '車両・道路・運行の状況',
  nothingToReport: '異常なし',
  warnings: {
    alcohol: 'アルコールが検知されています',
    health: '体調がすぐれません',
    fatigue: '疲れがたまっています',
  },
  advice: {
    doNotDrive: '酒気を帯びた状態では運転できません',
    pre: '休んでから出発することを考えてください',
    post: '次の業務までに十分な休息をとってください',
  },
};
