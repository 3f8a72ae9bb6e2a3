/** A reason to refuse a whole input file. `line` is null when no single line is at fault. */
export class FeedError extends Error {
  constructor(file, line, reason) {
    super(line === null ? `${file}: ${reason}` : `${file}, line ${line}: ${reason}`);
    this.name = 'FeedError';
    this.file = file;
    this.line = line;
    this.reason = reason;
  }
}
