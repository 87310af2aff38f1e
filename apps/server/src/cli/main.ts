import { runCommand } from '../user-error';
import { createProgram } from './create-program';
import { StdioTerminal } from './stdio-terminal';

// npm runs a script in its package's directory. INIT_CWD is where the user typed the command.
if (process.env.INIT_CWD) process.chdir(process.env.INIT_CWD);

const terminal = new StdioTerminal();
await runCommand(() => createProgram(process.env, terminal).parseAsync());
terminal.close();
