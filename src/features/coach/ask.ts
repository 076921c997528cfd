import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';
import { haptic } from '@/device/haptics';
import { spokenPlanText } from '@/shared/planText';
import { sendToCoach } from '@/state/coach';
import type { ChatMessage } from '@/training/records';
import { t } from '@/wording';

/** What has been typed and not yet sent. It outlives the input, which a notice may replace. */
export const useTypedText = create(() => '');

function announce(replies: readonly ChatMessage[]): void {
  if (replies.length === 0) return;
  haptic(replies.every(reply => reply.status === 'done') ? 'success' : 'error');
  const spoken = replies.flatMap(({ text, planDraft }) =>
    planDraft ? [spokenPlanText(planDraft), text] : text,
  );
  AccessibilityInfo.announceForAccessibility(spoken.join('. '));
}

/** False when the coach cannot take the message now. */
export function ask(text: string): boolean {
  const replies = sendToCoach(text);
  if (!replies) return false;
  haptic('step');
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(t('coach.generating'));
  void replies.then(announce);
  return true;
}

/** A question that cannot be sent yet waits in the input, unless something is typed there already. */
export function askOrDraft(text: string): void {
  if (!ask(text)) useTypedText.setState(typed => typed || text);
}
