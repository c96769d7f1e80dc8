import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { CashRegister } from '@/domain/register/types';
import { createProfileIdColumn } from './profiles';

export const cashRegisters = sqliteTable('cash_registers', {
  profileId: createProfileIdColumn().primaryKey(),
  details: text('details', { mode: 'json' }).$type<CashRegister['details']>().notNull(),
  isTestMode: integer('is_test_mode', { mode: 'boolean' }).notNull(),
  roundingStepMinor: integer('rounding_step_minor').$type<CashRegister['roundingStepMinor']>().notNull(),
  nextLocalNumber: integer('next_local_number').notNull().default(1),
  clockOffsetMs: integer('clock_offset_ms').notNull().default(0),
  lastDocumentTime: integer('last_document_time').notNull().default(0),
  offlineCredentials: text('offline_credentials', { mode: 'json' }).$type<CashRegister['offlineCredentials']>(),
  offlineSession: text('offline_session', { mode: 'json' }).$type<CashRegister['offlineSession']>(),
  offlineUsage: text('offline_usage', { mode: 'json' }).$type<CashRegister['offlineUsage']>(),
  rejectedReceipt: text('rejected_receipt', { mode: 'json' }).$type<CashRegister['rejectedReceipt']>(),
  renumberedShiftId: text('renumbered_shift_id'),
});
