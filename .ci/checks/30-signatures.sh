# Verifies the app's signatures, hashes, cipher and key agreement with Debian's BouncyCastle.
samples_file="$(mktemp)"
trap 'rm -f "$samples_file"' EXIT
jar_directory=/usr/share/java

npx tsx scripts/signatures/writeSamples.ts >"$samples_file"
java -cp "$jar_directory/bcprov.jar:$jar_directory/bcpkix.jar:$jar_directory/bcutil.jar" \
  scripts/signatures/VerifySamples.java "$samples_file"
