/** Reduces `text` to one line of characters that the payment QR code allows, so it cannot shift the fields after it. */
export function toPaymentText(text: string): string {
  return text
    .replace(/ʼ/g, '’')
    .replace(/₴/g, 'грн')
    .replace(/[^!-~А-яЁёІіЇїЄєҐґ№«»„“”’–—]+/g, ' ')
    .trim();
}
