export function CabinetBalanceCard() {
  return null;
}
