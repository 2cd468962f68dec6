import type { Catalog } from '../Catalog';
import type { recordForm as english } from '../en/recordForm';

export const recordForm: Catalog<typeof english> = {
  workDateAndVehicle: '業務日と車両',
  workDate: '業務日',
  history: '変更履歴',
  rejected: {
    title: 'この記録は修正が必要です',
    message:
      'サーバーが受け付けませんでした。端末には残っています。内容を確認して保存し直してください。',
  },
  duplicate: {
    title: 'その日の記録はすでにあります',
    message: 'この車両の{{date}}の記録は保存済みです。開くと、ここで入力した内容は破棄されます。',
    open: '保存済みの記録を開く',
  },
  delete: {
    action: 'この記録を削除',
    title: 'この記録を削除しますか？',
    message: '一覧と書き出しに表示されなくなります。',
    retainedTitle: '保存期間中の記録です',
    confirmRetained: 'それでも削除する',
    roll_call:
      '点呼の記録には、法令で1年間の保存義務があります。この記録の保存期限は{{date}}です。',
    work_report:
      '業務の記録には、法令で1年間の保存義務があります。この記録の保存期限は{{date}}です。',
    accident: '事故の記録には、法令で3年間の保存義務があります。この記録の保存期限は{{date}}です。',
    tax: '売上と経費の記録は、税法上7年間の保存が必要です。',
  },
};
