import type { Question } from '../../src/services/dialogs';

/** Holds each question open until the test answers it. */
export function fakeDialogs() {
  const waiting: { question: Question<string>; resolve(answer?: string): void }[] = [];
  return {
    ask: (question: Question<string>) =>
      new Promise(resolve => waiting.push({ question, resolve })),
    get open() {
      return waiting.at(0)?.question;
    },
    choose(label: string) {
      const { question, resolve } = waiting.shift() ?? {};
      const choice = question?.choices.find(other => other.label === label);
      if (!question || (!choice && label !== (question.cancelLabel ?? 'Cancel'))) {
        throw new Error(`No open dialog has a "${label}" button: ${JSON.stringify(question)}`);
      }
      resolve(choice?.answer);
    },
  };
}
