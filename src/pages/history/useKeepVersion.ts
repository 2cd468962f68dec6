import { useTranslation } from 'react-i18next';

import type { ConfirmOptions } from '../../components/ConfirmDialog';
import { useConfirm } from '../../components/ConfirmProvider';
import type { Version } from '../../domain/history/versions';
import { hasWarning } from '../../domain/recordList/recordDays';
import type { RecordType } from '../../domain/records/recordTypes';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../redux/hooks';
import { resolveConflict } from '../../redux/thunks/records';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { useDeleteConfirmation } from '../recordForm/useDeleteConfirmation';
import type { Candidate } from './listCandidates';

interface Conflict {
  type: RecordType;
  id: string;
  versions: readonly Version[];
  candidates: readonly Candidate[];
}

/** Returns a function that asks, makes a candidate the record, and closes the screen. */
export function useKeepVersion({
  type,
  id,
  versions,
  candidates,
}: Conflict): (kept: Candidate) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const getDeleteConfirmation = useDeleteConfirmation();

  function getConfirmation({ content, letter }: Candidate): ConfirmOptions {
    const contents = candidates.flatMap((candidate) => candidate.content ?? []);
    if (!content && contents[0]) return { ...getDeleteConfirmation(contents[0]), tone: 'danger' };

    const options = {
      title: t('history.conflict.confirm.title', { letter }),
      confirmLabel: t('history.conflict.confirm.action'),
    };
    const isWarningDropped = content !== null && !hasWarning(content) && contents.some(hasWarning);
    if (!isWarningDropped) return { ...options, message: t('history.conflict.confirm.message') };
    const warningKey = type === 'inspection' ? 'inspection' : 'roll_call';
    return { ...options, message: t(`history.conflict.confirm.${warningKey}`), tone: 'danger' };
  }

  async function keepVersion(kept: Candidate): Promise<void> {
    if (candidates.length > 1 && !(await confirm(getConfirmation(kept)))) return;
    // Based on what the driver saw: a change that has arrived since then is a new conflict.
    const baseMutationId = versions.find(({ receivedAt }) => receivedAt)?.mutationId;
    await dispatch(resolveConflict({ type, id, baseMutationId, data: kept.content?.data ?? null }));
    toast.showSuccess(t('history.conflict.kept'));
    navigation.goBack();
  }

  return (kept) => void keepVersion(kept).catch(toast.showError);
}
