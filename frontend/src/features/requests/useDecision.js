import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { placeOf } from '#common/requests.js';
import { describeIssue } from '#common/schemas/fields.js';
import { decisionFields } from '#common/schemas/requests.js';
import { formatYen } from '#common/yen.js';
import { useConfirm } from '../../contexts/DialogContext';
import { showError } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { useOutbox } from '../../hooks/useOutbox';
import { useText } from '../../hooks/useText';

/** What a confirm dialog repeats about a request. */
export const requestFacts = (t, request) => [
  [t('requests.title'), request.title],
  [t('requests.property'), placeOf(request)],
  [t(`terms.requestAmount.${request.type}`), Number.isInteger(request.amount) && formatYen(request.amount)],
];

/** The owner's answer. `field` holds the props of the comment, which is kept as it is typed. `decide` checks, asks and queues. */
export function useDecision(request) {
  const { t } = useText();
  const confirm = useConfirm();
  const { outbox } = useOutbox();
  const [typed, setTyped] = useDraft(`decision:${request.id}`);
  const [error, setError] = useState(null);
  const inputRef = useRef(null);
  const deciding = useRef(false);

  async function confirmAndQueue({ decision, comment }) {
    Keyboard.dismiss();
    const confirmed = await confirm({
      title: t(`requests.confirm.${decision}`),
      message: t('requests.confirm.final'),
      facts: [...requestFacts(t, request), [t('requests.comment'), comment ?? t('requests.noComment')]],
      confirmLabel: t(`requests.decide.${decision}`),
      danger: decision === 'rejected',
    });
    if (!confirmed) return;
    const payload = { requestId: request.id, decision, comment };
    await outbox.add({ kind: 'decision', lane: `request:${request.id}`, payload });
    setTyped('');
    notificationAsync(NotificationFeedbackType.Success);
  }

  async function decide(decision) {
    if (deciding.current) return;
    const checked = decisionFields.safeParse({ decision, comment: typed });
    setError(checked.error ? describeIssue(t, checked.error.issues[0].message) : null);
    if (checked.error) {
      inputRef.current.focus();
      notificationAsync(NotificationFeedbackType.Warning);
      return;
    }
    deciding.current = true;
    await confirmAndQueue(checked.data).catch(() => showError({ message: t('requests.notStored') }));
    deciding.current = false;
  }

  function onChange(text) {
    setTyped(text);
    setError(null);
  }

  return { decide, field: { value: typed, onChange, error, inputRef } };
}
