rules_version = '2';

// Deny by default. A path that is not listed here is reachable only through the functions.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        // An ID token stays valid for up to an hour after its account is deleted.
        return request.auth != null
          && request.auth.uid == uid
          && get(/databases/$(database)/documents/users/$(uid)).data.deletedAt == null;
      }

      function changesOnly(fields) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
      }

      function hasServerUpdateTime() {
        return request.resource.data.updatedAt == request.time;
      }

      allow get: if isOwner();
      allow update: if isOwner()
        && changesOnly(['uiLanguage'])
        && request.resource.data.uiLanguage in ['en', 'de', 'tr', 'bs', 'ar', 'id', 'ur', 'bn', 'fa', 'fr'];

      match /conversations/{conversationId} {
        allow read: if isOwner();
        allow update: if isOwner()
          && resource.data.deletedAt == null
          && changesOnly(['title', 'updatedAt'])
          && hasServerUpdateTime()
          && request.resource.data.title is string
          && request.resource.data.title.trim().size() >= 1
          && request.resource.data.title.size() <= 80;
      }

      match /messages/{messageId} {
        allow read: if isOwner();
        allow update: if isOwner()
          && resource.data.role == 'assistant'
          && changesOnly(['isSaved', 'updatedAt'])
          && hasServerUpdateTime()
          && request.resource.data.isSaved is bool;
      }

      match /{collection}/{documentId} {
        allow read: if collection in ['entitlement', 'ledger', 'consents', 'projects', 'exports']
          && isOwner();
      }
    }
  }
}
