export function TransactionsScreen() {
  return null;
}
