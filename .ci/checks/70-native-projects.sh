# Generates both native projects, which needs no platform SDK, and checks the settings that protect users' data.
npx expo prebuild --clean --no-install

assert_contains() { grep --quiet --fixed-strings -- "$2" "$1" || { echo "$1 lacks: $2" && exit 1; }; }

MANIFEST=android/app/src/main/AndroidManifest.xml
INFO_PLIST=ios/Lichba/Info.plist

assert_contains android/gradle.properties 'expo.sqlite.useSQLCipher=true'
assert_contains ios/Podfile.properties.json '"expo.sqlite.useSQLCipher": "true"'
assert_contains "$MANIFEST" 'android:allowBackup="false"'
assert_contains "$MANIFEST" '<data android:scheme="https"/>'
assert_contains "$MANIFEST" 'android:networkSecurityConfig='
assert_contains android/app/src/main/res/xml/network_security_config.xml '<base-config cleartextTrafficPermitted="false" />'
assert_contains "$INFO_PLIST" NSExceptionDomains
assert_contains "$INFO_PLIST" NSFaceIDUsageDescription
assert_contains "$INFO_PLIST" BGTaskSchedulerPermittedIdentifiers

diff <(grep -oP 'android\.permission\.\K\w+(?="/>)' "$MANIFEST") \
  <(printf '%s\n' INTERNET POST_NOTIFICATIONS USE_BIOMETRIC USE_FINGERPRINT VIBRATE)
