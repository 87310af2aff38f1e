export type Logger = Pick<Console, 'info' | 'error'>;
