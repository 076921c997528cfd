import { haptic } from '@/device/haptics';
import { choose, confirm, showToast } from '@/kit';
import { changeDraft, getDraft, hasUnsavedDraft } from '@/state/draft';
import { deletePlan, saveAsNewPlan } from '@/state/plans';
import { draftOf, EMPTY_DRAFT } from '@/training/draft';
import { fittedName } from '@/training/plans';
import type { Plan } from '@/training/records';
import { t } from '@/wording';

function askAboutDraft(): Promise<'keep' | 'replace' | undefined> {
  const exercises = t('common.exercises', { count: getDraft().rows.length });
  return choose({
    title: t('plans.replaceDraft.title'),
    message: t('plans.replaceDraft.message', { exercises }),
    choices: [
      { value: 'keep', label: t('plans.replaceDraft.keep') },
      { value: 'replace', label: t('plans.replaceDraft.replace') },
    ],
  });
}

/** Opens the Builder on a saved plan, or on a new one. Unsaved work is replaced only if the trainee says so. */
export async function openBuilder(plan: Plan | undefined, show: () => void): Promise<void> {
  const answer = hasUnsavedDraft() ? await askAboutDraft() : 'replace';
  if (answer === 'keep') show();
  if (answer === 'replace' && changeDraft(() => (plan ? draftOf(plan) : EMPTY_DRAFT))) show();
}

export function duplicatePlan(plan: Plan): void {
  const name = fittedName(plan.name, t('plans.copySuffix'));
  if (saveAsNewPlan({ ...plan, name })) showToast(t('plans.duplicated'));
}

export async function askToDelete(plan: Plan): Promise<void> {
  haptic('arm');
  const isSure = await confirm({
    title: t('plans.deleteTitle', { name: plan.name }),
    message: t('plans.deleteMessage'),
    confirmLabel: t('common.delete'),
    danger: true,
  });
  if (isSure) deletePlan(plan.id);
}
