import type { Catalog } from '../Catalog';
import type { accident as english } from '../en/accident';

export const accident: Catalog<typeof english> = {
  title: '事故の記録',
  save: '事故の記録を保存',
  safetyFirst: {
    title: 'まず安全の確保を',
    message: 'けが人の救護（119番）と警察への連絡（110番）が先です。記録はあとで構いません。',
  },
  sections: {
    harm: 'けがと損害',
    report: '運輸支局への報告',
    followUp: 'あとから記入できる項目',
  },
  occurredAt: '発生日時',
  location: '場所',
  locationPlaceholder: '住所や目印',
  description: '事故の概要',
  descriptionPlaceholder: 'ひとことで十分です',
  severity: '事故の程度',
  severities: { minor: '軽微', serious: '重大' },
  severityHint:
    '死者や重傷者が出た事故は「重大」です。横転・火災、故障や体調不良による運行中止も報告の対象なので、「重大」を選んでください。',
  photos: '写真',
  photosHint: '現場の全体、損傷した箇所、相手のナンバーを撮っておきましょう。',
  injuredCount: '負傷者数',
  injuredUnit: '人',
  damage: '損害の状況',
  otherPartyNames: '相手方（当事者）',
  otherPartyPlaceholder: '氏名と連絡先',
  cause: '事故の原因',
  preventionMeasures: '再発防止対策',
  followUpHint: '軽微な事故でも、法令で記録が必要な項目です。',
  injured: { none: 'なし', some: '{{injuredCount}}人' },
  suggestions: {
    location: {
      intersection: '交差点',
      street: '路上',
      parking: '駐車場',
      delivery: '配達先',
    },
    description: {
      rearEnded: '追突された',
      hitAhead: '追突した',
      vehicle: '車と接触',
      person: '歩行者・自転車と接触',
      object: '塀・電柱などに接触',
    },
    damage: {
      own: '自車のみ',
      both: '双方の車両',
      property: '建物・設備',
      cargo: '荷物',
      none: '損害なし',
    },
  },
  report: {
    dueBy: '{{date}}までに報告',
    duty: '対象の事故は、30日以内に運輸支局へ報告書を提出します。特に重大な事故は、24時間以内の電話連絡も必要です。迷ったら運輸支局に確認しましょう。',
    reportedOn: '報告した日',
    reportedOnHint: '入力するまで、ホームに残り日数を表示します。',
    clear: '報告した日を消す',
    beforeAccident: '事故の発生日より前の日付です',
    homeTitle: '事故報告書の提出',
    homeSubtitle: '{{date}}まで',
  },
  draft: {
    homeTitle: '入力途中の事故の記録',
    restoredTitle: '入力途中の内容を復元しました',
    restoredMessage: '内容を確認して保存してください。',
  },
};
