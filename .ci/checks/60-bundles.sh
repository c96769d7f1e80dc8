# Exports both phone bundles with a full rate table, as a store build has.
RATE_TABLE=domain/rates/bundledRates.json
trap 'git checkout --quiet -- "$RATE_TABLE"' EXIT

npm run rates:update -- --from "$REFERENCE_DIRECTORY/data/nbu-rates.csv"
npm run bundle
npx tsx scripts/checkBundles.ts
