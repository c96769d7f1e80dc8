import { useBankConnections } from '@/hooks/banks/useBankConnections';
import { ConnectionNotice } from './ConnectionNotice';

/** One notice for each bank whose sync has stopped. */
export function SyncNotice() {
  return useBankConnections().map((connection) => <ConnectionNotice key={connection.id} connection={connection} />);
}
