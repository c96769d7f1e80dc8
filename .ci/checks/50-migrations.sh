# The committed migrations must match db/schema.
npm run db:generate
test -z "$(git status --porcelain db)"
