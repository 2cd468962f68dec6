import type { TFunction } from 'i18next';

import type { BannerProps } from '../../components/Banner';
import { parseDecimalInput } from '../../domain/numberInput';
import { listFlagReasons } from '../../domain/rollCall/flags';
import type { RollCallFormValues } from './rollCallForm';

export function getWarningBanner(
  t: TFunction,
  values: RollCallFormValues,
): BannerProps | undefined {
  const [reason] = listFlagReasons({ ...values, alcoholMgL: parseDecimalInput(values.alcoholMgL) });
  if (!reason) return undefined;
  const title = t(`rollCall.warnings.${reason}`);
  return reason === 'alcohol'
    ? { tone: 'danger', title, message: t('rollCall.advice.doNotDrive') }
    : { tone: 'warning', title, message: t(`rollCall.advice.${values.phase}`) };
}
