import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Gathers the questions asked in one turn of the event loop and answers them together. A lone
 * question waits for nothing. `answerAll` gives its answers in the order of the questions.
 */
export function inBatches<Question, Answer>(
  maxSize: number,
  answerAll: (questions: Question[]) => Promise<Answer[]>,
): (question: Question) => Promise<Answer> {
  let open: { questions: Question[]; answers: Promise<Answer[]> } | undefined;

  return (question) => {
    if (!open || open.questions.length === maxSize) {
      const questions: Question[] = [];
      const answers = endOfTurn().then(() => {
        open = undefined;
        return answerAll(questions);
      });
      open = { questions, answers };
    }
    const place = open.questions.push(question) - 1;
    return open.answers.then((answers) => answers[place] as Answer);
  };
}
