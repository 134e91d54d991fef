import type { Option } from '@/utils/options';

export type QuestionKind =
  | 'numberFormat'
  | 'dateFormat'
  | 'currency'
  | 'dollarCurrency'
  | 'weightUnit'
  | 'basis'
  | 'metal'
  | 'fineWeight'
  | 'catalogueWeight'
  | 'charges'
  | 'spot'
  | 'quantityColumn'
  | 'grossWeightColumn'
  | 'priceColumn';

export interface Question {
  kind: QuestionKind;
  /** The header of the column that is ambiguous. */
  column: string;
  prompt: string;
  options: Option<string>[];
}

/**
 * Option values by question id. An entry under a bare `QuestionKind` answers it for every column.
 */
export type Answers = Record<string, string>;

export function getQuestionId({ kind, column }: Pick<Question, 'kind' | 'column'>): string {
  return `${kind}:${column}`;
}

export interface QuestionLog {
  /** Returns the questions raised so far, answered or not. */
  listQuestions: () => Question[];
  isComplete: () => boolean;
  /**
   * Returns the answer, and records the question when it is first raised. Without an answer it
   * returns the first option, so that reading continues and finds the other questions.
   */
  getAnswer: <Value extends string>(
    kind: QuestionKind,
    column: string,
    describeQuestion: () => { prompt: string; options: Option<Value>[] },
  ) => Value;
}

/** A question that `formatAnswers` settles is never recorded. */
export function createQuestionLog(userAnswers: Answers, formatAnswers: Answers = {}): QuestionLog {
  const questionsById = new Map<string, Question>();

  function getAnswer<Value extends string>(
    kind: QuestionKind,
    column: string,
    describeQuestion: () => Pick<Question, 'prompt' | 'options'>,
  ): Value {
    if (kind in formatAnswers) return formatAnswers[kind] as Value;
    const id = getQuestionId({ kind, column });
    const question = questionsById.get(id) ?? { kind, column, ...describeQuestion() };
    questionsById.set(id, question);
    const { options } = question;
    return (options.find(({ value }) => value === userAnswers[id]) ?? options[0]).value as Value;
  }

  return {
    getAnswer,
    listQuestions: () => [...questionsById.values()],
    isComplete: () =>
      [...questionsById.values()].every((question) => isAnswered(question, userAnswers)),
  };
}

export function isAnswered(question: Question, answers: Answers): boolean {
  return question.options.some(({ value }) => value === answers[getQuestionId(question)]);
}
