// Usage: tsx scripts/checkPaymentReferences.ts QR_VECTORS_JSON TREASURY_ACCOUNTS_CSV
// Compares the QR serializer with published vectors, and getBudgetCode with the Treasury's published accounts.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';
import { getBudgetCode } from '@/domain/payments/getBudgetCode';
import { serializeQrFields } from '@/domain/payments/nbuQr';

const vectorSchema = z.object({
  name: z.string(),
  fields: z.record(z.string(), z.string()),
  hasTrailingLineEnding: z.boolean(),
  linkPrefix: z.string().optional(),
  expectedLink: z.string().optional(),
});
const accountSchema = z.object({ iban: z.string(), budget_code: z.string() });

function checkQrVectors(filePath: string): void {
  const vectors = vectorSchema.array().parse(JSON.parse(readFileSync(filePath, 'utf8')).vectors);
  // Format 001 is plain text with no link, and the app does not generate it.
  const linkVectors = vectors.filter(({ fields }) => fields.version !== '001');
  assert.notEqual(linkVectors.length, 0, `no link vectors in filePath=${filePath}`);
  for (const { name, fields, hasTrailingLineEnding, linkPrefix, expectedLink } of linkVectors) {
    const lines = [...Object.values(fields), ...(hasTrailingLineEnding ? [''] : [])];
    assert.equal(linkPrefix + serializeQrFields(lines), expectedLink, `link differs for vector name=${name}`);
  }
  console.log(`${linkVectors.length} QR vectors match`);
}

function checkBudgetCodes(filePath: string): void {
  const { data } = Papa.parse(readFileSync(filePath, 'utf8'), { header: true, skipEmptyLines: true });
  const accounts = accountSchema.array().nonempty().parse(data);
  assert.deepEqual(
    accounts.filter((account) => getBudgetCode(account.iban) !== account.budget_code),
    [],
  );
  console.log(`${accounts.length} Treasury accounts match`);
}

const [vectorsPath, accountsPath] = process.argv.slice(2);
checkQrVectors(vectorsPath);
checkBudgetCodes(accountsPath);
