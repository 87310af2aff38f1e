import { createInterface, type Interface } from 'node:readline';
import type { Terminal } from '../import/terminal';
import { UserError } from '../user-error';

export class StdioTerminal implements Terminal {
  private readline: Interface | undefined;
  // Unlike readline.question, the iterator keeps piped answers that arrive before their question.
  private answers: AsyncIterator<string> | undefined;

  print(text: string): void {
    console.info(text);
  }

  async choose<Choice extends string>(question: string, choices: readonly Choice[]): Promise<Choice> {
    this.readline ??= createInterface({ input: process.stdin });
    this.answers ??= this.readline[Symbol.asyncIterator]();
    for (;;) {
      process.stdout.write(`${question} [${choices.join('/')}] `);
      const { done, value } = await this.answers.next();
      if (done) throw new UserError('\nNothing was published: there was no answer. In a script, pass --yes.');
      const answer = value.trim().toLowerCase();
      const choice = answer ? choices.find((candidate) => candidate.startsWith(answer)) : undefined;
      if (choice) return choice;
    }
  }

  close(): void {
    this.readline?.close();
  }
}
