import {
  buildExportContent,
  buildWorkDays,
  createExportLocale,
} from '../dev/sampleData/exportContent';
import { buildAccident, buildRollCall, buildWorkReport } from '../dev/sampleData/recordBuilders';
import { listDatesOfMonth } from '../src/domain/dates';
import { buildPdfHtml } from '../src/services/export/pdf/buildPdfHtml';
import { expect, test } from './support/fixtures';

const MIXED_TEXT = '首都高の「事故渋滞」で、約90分の遅延。WIDE WORDS and narrow ones 🚚 ';

const RECORD_SETS = {
  'ordinary records': () => buildWorkDays({ from: '2027-01-01', to: '2027-03-31' }),
  'long texts': () => [
    ...listDatesOfMonth('2027-03').flatMap((date, index) => [
      buildRollCall({
        date,
        instructions: MIXED_TEXT.repeat(index % 9),
        note: MIXED_TEXT.repeat(index),
      }),
      buildWorkReport({
        date,
        startLocation: MIXED_TEXT.repeat(index % 4),
        routeText: 'W'.repeat(index * 30),
        note: MIXED_TEXT.repeat(index * 2),
      }),
    ]),
    buildAccident({
      description: `${MIXED_TEXT}\n\n`.repeat(75),
      photoUrls: ['a', 'b', 'c', 'd', 'e'],
    }),
  ],
};

// A page that overflowed would print as two, the second without its header.
for (const language of ['ja', 'en']) {
  for (const [name, buildRecords] of Object.entries(RECORD_SETS)) {
    test(`prints each computed page of ${name} on one A4 sheet (${language})`, async ({ page }) => {
      const content = buildExportContent(buildRecords(), { from: '2027-01-01' });
      await page.setContent(buildPdfHtml(content, new Map(), createExportLocale(language)));

      const pdf = await page.pdf({ preferCSSPageSize: true });

      const pageSizes = pdf.toString('latin1').match(/\/MediaBox \[0 0 59[45][\d.]* 84[12]/g);
      expect(pageSizes).toHaveLength(await page.locator('section').count());
    });
  }
}
