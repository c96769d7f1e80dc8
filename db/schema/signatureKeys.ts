import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createProfileIdColumn } from './profiles';

/** The public half of a profile's key. Certificates are base64 DER; the private half is in the secure store. */
export const signatureKeys = sqliteTable('signature_keys', {
  profileId: createProfileIdColumn().primaryKey(),
  /** The secure store item that holds the opened key file and its password. */
  fileRef: text('secret_key').notNull(),
  ownerName: text('owner_name').notNull(),
  ownerTaxId: text('owner_tax_id').notNull(),
  issuerName: text('issuer_name').notNull(),
  subjectKeyId: text('subject_key_id').notNull(),
  validFrom: integer('valid_from', { mode: 'timestamp_ms' }).notNull(),
  validTo: integer('valid_to', { mode: 'timestamp_ms' }).notNull(),
  signingCertificate: text('signing_certificate').notNull(),
  agreementCertificate: text('agreement_certificate'),
});
