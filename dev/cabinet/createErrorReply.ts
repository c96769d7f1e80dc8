import { createJsonReply, type Reply } from '../replies';

export function createErrorReply(status: number, description: string): Reply {
  return createJsonReply(status, { error: 'Помилка', error_description: description });
}
