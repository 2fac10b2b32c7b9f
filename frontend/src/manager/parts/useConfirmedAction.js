import { useConfirm } from '../../contexts/DialogContext';
import { useAction } from '../../hooks/useAction';

/** A `useAction` with `ask(question, input)`, which runs it once the manager agrees. */
export function useConfirmedAction(work, options) {
  const confirm = useConfirm();
  const { mutate, isPending } = useAction(work, options);
  async function ask(question, input) {
    if (await confirm(question)) mutate(input);
  }
  return { ask, busy: isPending };
}
