# Validates each kind of return and fiscal document against the tax service's schema that the file names.
sample_directory="$(mktemp -d)"
trap 'rm -rf "$sample_directory"' EXIT

npm run --silent xml:samples -- "$sample_directory"

for sample_path in "$sample_directory"/*.xml; do
  schema_name="$(xmllint --xpath 'string(/*/@*[local-name()="noNamespaceSchemaLocation"])' "$sample_path")"
  schema_path="$(find "$REFERENCE_DIRECTORY"/schemas/{returns,fiscal} -name "$schema_name")"
  xmllint --noout --nonet --schema "${schema_path:?no schema named $schema_name for $sample_path}" "$sample_path"
done
