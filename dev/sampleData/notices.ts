import { addDays, type Instant, type IsoDate } from '../../src/domain/dates';
import { getDemoId } from './demoWorkDays';
import { buildInstant } from './recordBuilders';

export interface SampleNotice {
  id: string;
  category: 'legal' | 'update' | 'news';
  title: string;
  body: string;
  titleEn?: string;
  bodyEn?: string;
  publishedAt: Instant;
}

/** Published by default on any clock that a test or a server has. */
export function buildNotice(overrides: Partial<SampleNotice> = {}): SampleNotice {
  return {
    id: crypto.randomUUID(),
    category: 'news',
    title: 'Test notice',
    body: 'The body of the test notice.',
    publishedAt: buildInstant('2025-04-01', '09:00'),
    ...overrides,
  };
}

export function buildDemoNotices(today: IsoDate): SampleNotice[] {
  return [
    {
      id: getDemoId(40),
      category: 'legal',
      title: '業務記録と事故記録の保存期間について',
      body: '2025年4月から、貨物軽自動車運送事業者にも業務記録と事故記録の作成・保存が義務付けられています。\n\n業務記録は1年間、事故記録は3年間保存してください。',
      titleEn: 'How long to keep work and accident records',
      bodyEn:
        'Since April 2025, light cargo operators must also make and keep work records and accident records.\n\nKeep work records for one year and accident records for three years.',
      publishedAt: buildInstant(addDays(today, -21), '09:00'),
    },
    {
      id: getDemoId(41),
      category: 'update',
      title: 'よく走る経路をテンプレートに保存できます',
      body: '業務記録の経路はテンプレートとして保存できます。次回からは一覧から選ぶだけで入力できます。',
      titleEn: 'Save your usual routes as templates',
      bodyEn: 'You can save the route of a work report as a template, and pick it next time.',
      publishedAt: buildInstant(addDays(today, -9), '12:00'),
    },
    {
      id: getDemoId(42),
      category: 'news',
      title: '繁忙期こそ、こまめな休憩を',
      body: '荷量が増える時期は、連続運転が長くなりがちです。運転4時間以内に、合計30分以上の休憩をとりましょう。',
      titleEn: 'Take regular breaks in the busy season',
      bodyEn:
        'More parcels mean longer stretches at the wheel. Rest for a total of 30 minutes within every 4 hours of driving.',
      publishedAt: buildInstant(addDays(today, -2), '08:00'),
    },
  ];
}
