import { hash } from 'node:crypto';
import { translator } from '../support/translate.js';

export const SKIP = 'skip';

/** Enough to work through; the counts say how many more there are. */
const MAX_LISTED = 1000;
const MAX_QUESTIONS = 100;
/** A question names its first rows even where the list of problems is full. */
const ROWS_NAMED = 5;
const MAX_QUOTED = 100;

const quoted = (text = '') => text.slice(0, MAX_QUOTED).toWellFormed();

/**
 * What reading a file turned up: problems, rows set aside, and the questions that would settle the problems.
 * `at` is `{row, sheet?}`, and a `code` is a key under `imports.problem` or `imports.aside` in the locales.
 */
export class Findings {
  problems = [];
  problemCount = 0;
  setAside = [];
  setAsideCount = 0;
  #questions = new Map();
  #answered = new Map();
  #askedOfRow = {};
  #answers;
  #t;

  constructor(answers, language) {
    this.#answers = new Map(Object.entries(answers));
    this.#t = translator(language);
  }

  #say = (key, values) =>
    this.#t(`imports.${key}`, { replace: { ...values, subject: quoted(values?.subject) } });

  /** A row with several amounts raises the same question for each. */
  #isRepeat(at, key) {
    if (this.#askedOfRow.at !== at) this.#askedOfRow = { at, keys: new Set() };
    const repeat = this.#askedOfRow.keys.has(key);
    this.#askedOfRow.keys.add(key);
    return repeat;
  }

  putAside(at, code, values) {
    this.setAsideCount += 1;
    if (this.setAside.length < MAX_LISTED)
      this.setAside.push({ ...at, message: this.#say(`aside.${code}`, values) });
  }

  /**
   * The manager's answer, or undefined after noting a problem. A question has a `code`, a `subject` as the file
   * writes it, and `about`, the parts that tell it from other questions. An answer is one of `options`, or an
   * `input` that `accept` turns into `{name?}`. Without either, the file itself must change.
   * A `lasting` answer also holds for later files.
   */
  ask(at, { code, subject, about = [], values, options = [], input, accept, lasting = false, ...more }) {
    const key = hash('sha256', JSON.stringify([code, ...about]), 'base64url');
    const answer = this.#answers.get(key);
    const accepted = answer !== undefined && (options.includes(answer) || accept?.(answer));
    if (this.#isRepeat(at, key)) return accepted ? answer : undefined;
    const listed = !accepted && this.problems.length < MAX_LISTED;
    const describe = () => this.#say(`problem.${code}`, { ...values, subject });
    const questions = accepted ? this.#answered : this.#questions;

    if (!questions.has(key) && questions.size < (accepted ? MAX_LISTED : MAX_QUESTIONS))
      questions.set(key, {
        key,
        code,
        subject: quoted(subject),
        message: describe(),
        options,
        input,
        lasting,
        ...more,
        ...(accepted && { answer, answerName: accepted.name }),
        places: [],
        count: 0,
      });
    const question = questions.get(key);
    if (question && (question.count++ < ROWS_NAMED || listed)) question.places.push(at);
    if (accepted) return answer;

    this.problemCount += 1;
    if (listed) this.problems.push({ ...at, message: describe() });
    return undefined;
  }

  summary() {
    const inOrder = (entries) => entries.sort((a, b) => (a.sheet === b.sheet ? a.row - b.row : 0));
    return {
      problems: inOrder(this.problems),
      problemCount: this.problemCount,
      setAside: inOrder(this.setAside),
      setAsideCount: this.setAsideCount,
      questions: [...this.#questions.values()],
      answered: [...this.#answered.values()],
    };
  }
}
