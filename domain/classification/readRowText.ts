import { foldText } from '../text';
import { parsePartyName, type PartyName } from './parsePartyName';
import type { ClassifiableRow } from './types';

/** A card statement can name the payer in its caption alone. */
const SENDER_CAPTION_PATTERN = /^(?:Від|От|From): .+/;

/** A row's text, folded once for all the rules that read it. */
export interface RowText {
  party: PartyName;
  description: string;
  /** The text that says what the payment is for. A company's name is never part of it. */
  purpose: string;
  /** The row has a single text, as card statements do, and names no separate counterparty. */
  isCaption: boolean;
}

export function readRowText(row: Pick<ClassifiableRow, 'counterparty' | 'description'>): RowText {
  const party = parsePartyName(row.counterparty || (SENDER_CAPTION_PATTERN.exec(row.description)?.[0] ?? ''));
  const description = foldText(row.description);
  // Phrases consist of words, so the signs that banks write for interest and currency are spelled out.
  const purpose = description.replace('%%', ' відсотки ').replace(/[$€£]/, ' валюти ');
  if (party.isCompany) {
    return { party, description, purpose: purpose.replace(party.foldedText, ''), isCaption: false };
  }
  const isCaption = !description || description.startsWith(party.foldedText);
  return { party, description, purpose: purpose || party.foldedText, isCaption };
}
