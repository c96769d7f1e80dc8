import { selectCoverage } from '@/db/coverage';
import { selectDailyIncomes } from '@/db/dailyIncomes';
import { selectEmployees } from '@/db/employees';
import { selectFilingSummaries } from '@/db/filings';
import { selectObligationMarks } from '@/db/obligationMarks';
import { selectProfile } from '@/db/profiles';
import { selectSources } from '@/db/sources';
import { cacheUntilDataChanges } from '../cacheUntilDataChanges';

// Most calculations start from these facts. Inside a write transaction, query them directly: the cache lacks its changes.

export const getProfile = cacheUntilDataChanges(({ database }, profileId) => selectProfile(database, profileId));

export const getSources = cacheUntilDataChanges(({ database }, profileId) => selectSources(database, profileId));

export const getCoverage = cacheUntilDataChanges(({ database }, profileId) => selectCoverage(database, profileId));

export const getEmployees = cacheUntilDataChanges(({ database }, profileId) => selectEmployees(database, profileId));

export const getObligationMarks = cacheUntilDataChanges(({ database }, profileId) =>
  selectObligationMarks(database, profileId),
);

export const getFilingSummaries = cacheUntilDataChanges(({ database }, profileId) =>
  selectFilingSummaries(database, profileId),
);

/** Taxable income by day, for all dates, in date order. */
export const getDailyIncomes = cacheUntilDataChanges(({ database }, profileId) =>
  selectDailyIncomes(database, profileId),
);
