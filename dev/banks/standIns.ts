import { createBankDependencies } from '@/entry/banks';
import type { DevContext } from '../devContext';
import { createFakeBank } from './fakeBank';
import { addMonobankServer } from './servers/monobank';
import { addNovaPayServer } from './servers/novapay';
import { addPrivatBankServer } from './servers/privatbank';

/** The production clients over a fake server for each bank. */
export function createBankStandIns(context: DevContext) {
  return {
    dependencies: createBankDependencies(context.core, context.network.fetch),
    monobank: addMonobankServer(context, createFakeBank(context, 'monobank')),
    privatbank: addPrivatBankServer(context, createFakeBank(context, 'privatbank')),
    novapay: addNovaPayServer(context, createFakeBank(context, 'novapay')),
  };
}
