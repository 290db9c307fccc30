export interface Choice<Answer extends string> {
  answer: Answer;
  label: string;
  destructive?: boolean;
}

export interface Question<Answer extends string> {
  title: string;
  message?: string;
  /** The main choice comes last. Android has room for two beside Cancel. */
  choices: [Choice<Answer>] | [Choice<Answer>, Choice<Answer>];
  cancelLabel?: string;
}

export interface Dialogs {
  /** Resolves undefined when the user cancels or dismisses the question. */
  ask<Answer extends string>(question: Question<Answer>): Promise<Answer | undefined>;
}
