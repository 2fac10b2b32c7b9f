import { useState } from 'react';
import { parseYen } from '#common/yen.js';
import { useAction } from '../../hooks/useAction';
import { answerImport } from '../../services/imports';

/** False for an amount that is still being typed, or cannot be read. */
export const isUsable = ({ input, options }, answer) =>
  input !== 'amount' || answer === null || options.includes(answer) || parseYen(answer) !== null;

/** The answers given on screen, which are sent together. `month` is offered where the file names none. */
export function useAnswers(preview, month, onPreview) {
  const [given, setGiven] = useState({});
  const [remember, setRemember] = useState(true);

  function valueOf({ key, code, answer }) {
    if (key in given) return given[key];
    return answer ?? (code === 'noMonth' ? month : undefined);
  }

  const changed = [...preview.questions, ...preview.answered].filter((question) => {
    const value = valueOf(question);
    return value !== question.answer && isUsable(question, value);
  });
  const answers = Object.fromEntries(changed.map((question) => [question.key, valueOf(question)]));

  const sending = useAction(() => answerImport(preview.id, { answers, remember }), {
    onSuccess(next) {
      setGiven({});
      onPreview(next);
    },
  });

  return {
    valueOf,
    set: ({ key }, value) => setGiven((before) => ({ ...before, [key]: value })),
    count: changed.length,
    typed: Object.keys(given).length > 0,
    remember,
    setRemember,
    send: () => sending.mutate(),
    busy: sending.isPending,
  };
}
