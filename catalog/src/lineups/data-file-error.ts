/** A mistake in a parsed data file, located by its path in the YAML document. */
export interface DataFileIssue {
  path: readonly PropertyKey[];
  message: string;
}

/** Holds one `file:line: cause` message for each mistake. */
export class DataFileError extends Error {
  constructor(readonly messages: readonly string[]) {
    super(messages.join('\n'));
    this.name = 'DataFileError';
  }
}
