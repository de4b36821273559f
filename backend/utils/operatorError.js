// Something that the person at the command line can put right. It is printed as one line.
export class OperatorError extends Error {}
