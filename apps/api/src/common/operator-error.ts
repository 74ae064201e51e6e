/** A problem that whoever runs `ips` can fix. Its message is printed alone, with no stack. */
export class OperatorError extends Error {}
