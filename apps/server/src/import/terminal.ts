export interface Terminal {
  print(text: string): void;
  /** Repeats `question` until the answer is one of `choices`. */
  choose<Choice extends string>(question: string, choices: readonly Choice[]): Promise<Choice>;
}
