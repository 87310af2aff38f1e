import { HOUR_MS } from '@mikor/schedule';
import { InvalidArgumentError } from 'commander';
import { FIELDS } from '../import/columns';
import type { ColumnOverrides } from '../import/options';
import { parseClock } from '../import/parse-time';

export function parseColumnArgument(argument: string, previous: ColumnOverrides = {}): ColumnOverrides {
  const [, name, header] = /^(.*?)=(.+)$/s.exec(argument) ?? [];
  const field = FIELDS.find((candidate) => candidate === name?.trim().toLowerCase());
  if (!field) throw new InvalidArgumentError(`Expected FIELD=HEADER, where FIELD is one of ${FIELDS.join(', ')}.`);
  return { ...previous, [field]: header };
}

export function parseDayStartArgument(argument: string): number {
  const clock = parseClock(argument);
  if (clock === undefined || clock > 12 * HOUR_MS)
    throw new InvalidArgumentError('Expected a time from 00:00 to 12:00.');
  return clock;
}

export function parseEncodingArgument(argument: string): string {
  try {
    return new TextDecoder(argument).encoding;
  } catch {
    throw new InvalidArgumentError('Expected an encoding such as utf-8, windows-1250, iso-8859-2 or utf-16le.');
  }
}
