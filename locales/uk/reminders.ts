export const reminders = { title: 'Нагадування' };
