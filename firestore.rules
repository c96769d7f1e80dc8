rules_version = '2';

// Only the Cloud Functions write, through the Admin SDK, which these rules do not restrict.
// Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /entitlements/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }
  }
}
