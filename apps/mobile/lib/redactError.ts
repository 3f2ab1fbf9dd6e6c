/** A JSON Web Token, an email address that may be URL-encoded, or a number that could be a coordinate. */
const SENSITIVE_PATTERNS = [/eyJ[\w-]+\.[\w.-]+/g, /[^\s"<>(),:;=/]+(@|%40)[^\s"'<>(),:;&/]+/g, /-?\d{1,3}\.\d{3,}/g];

function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text);
}

function toError(value: unknown): Error {
  if (value instanceof Error) return value;
  // String() throws for an object without a prototype.
  return new Error(typeof value === 'object' ? Object.prototype.toString.call(value) : String(value));
}

/** Keeps the name, message and frames, and drops every other property, such as a request or a cause. */
export function redactError(error: unknown): Error {
  const { name, message, stack } = toError(error);
  const redacted = new Error(redactText(String(message)));
  redacted.name = name;
  redacted.stack = stack && redactText(stack);
  return redacted;
}
