import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { BannerProps } from '../../components/Banner';
import { listDefects } from '../../domain/inspection/findings';
import { getVerdict, listUnansweredLegalItems } from '../../domain/inspection/verdict';
import type { InspectionItem } from '../../domain/records/recordTypes';
import { useServices } from '../../hooks/useServices';
import { VERDICT_TONES } from '../recordForm/recordAppearance';

const VERDICT_HAPTICS = {
  permitted: 'success',
  caution: 'warning',
  not_permitted: 'error',
} as const;

/** The live verdict. Only "Not permitted" can be decided while a legal item is unanswered. */
export function useVerdictBanner(items: InspectionItem[]): BannerProps {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const unansweredCount = listUnansweredLegalItems(items).length;
  const itemsVerdict = getVerdict(items);
  const verdict = unansweredCount === 0 || itemsVerdict === 'not_permitted' ? itemsVerdict : null;
  const previousVerdict = useRef(verdict);

  useEffect(() => {
    if (verdict && verdict !== previousVerdict.current)
      haptics.playResult(VERDICT_HAPTICS[verdict]);
    previousVerdict.current = verdict;
  }, [haptics, verdict]);

  if (!verdict) {
    return { tone: 'neutral', title: t('inspection.remaining', { count: unansweredCount }) };
  }
  const decidingGroup = verdict === 'not_permitted' ? 'legal' : 'recommended';
  const count = listDefects(items).filter(({ group }) => group === decidingGroup).length;
  return {
    tone: VERDICT_TONES[verdict],
    title: t(`inspection.verdicts.${verdict}`),
    message: t(`inspection.verdictMessages.${verdict}`, { count }),
  };
}
