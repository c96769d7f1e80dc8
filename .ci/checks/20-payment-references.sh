# The QR serializer against published vectors, and getBudgetCode against the Treasury's accounts.
npx tsx scripts/checkPaymentReferences.ts \
  "$REFERENCE_DIRECTORY/fixtures/qr-vectors.json" "$REFERENCE_DIRECTORY/data/treasury-accounts.csv"
