export interface ValidationIssue {
  /** The set or stage that holds the invalid field, if any. */
  record?: { type: 'set' | 'stage'; index: number; id?: string };
  field: string;
  message: string;
}

function formatIssue({ record, field, message }: ValidationIssue): string {
  if (!record) return `${field}: ${message}`;
  const recordName = record.id ? `"${record.id}"` : `at index ${record.index}`;
  return `${record.type} ${recordName}, ${field}: ${message}`;
}

export class ScheduleValidationError extends Error {
  readonly issues: ValidationIssue[];

  constructor(issues: ValidationIssue[]) {
    super(['Invalid schedule:', ...issues.map(formatIssue)].join('\n  '));
    this.name = 'ScheduleValidationError';
    this.issues = issues;
  }
}
