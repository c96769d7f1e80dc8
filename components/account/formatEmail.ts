/** Adds a zero-width space before `@`, so that a long address wraps there and not inside the domain. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200b@');
}
