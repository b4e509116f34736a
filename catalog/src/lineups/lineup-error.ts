/** A mistake in a parsed line-up, located by its path in the YAML document. */
export interface LineupIssue {
  path: readonly PropertyKey[];
  message: string;
}

/** Holds one `file:line: cause` message for each mistake. */
export class LineupError extends Error {
  constructor(readonly messages: readonly string[]) {
    super(messages.join('\n'));
    this.name = 'LineupError';
  }
}
