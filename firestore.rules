rules_version = '2';

// Clients write two things: their own name and language, and the read flag of their own alerts.
// Everything else is written by the server. A path that is not matched here is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasVerifiedCode() {
      return request.auth != null && request.auth.token.get('codeVerified', false) == true;
    }

    // Signing out everywhere increments the user's sessionVersion, which ends older tokens at once.
    function hasSession() {
      return hasVerifiedCode()
        && request.auth.token.sessionVersion == get(/databases/$(database)/documents/users/$(request.auth.uid)).data.sessionVersion;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /users/{userId} {
      allow get: if hasSession() && userId == request.auth.uid;
      allow update: if hasSession() && userId == request.auth.uid
        && changesOnly(['name', 'language'])
        && request.resource.data.name is string
        && request.resource.data.name.trim().size() > 0
        && request.resource.data.name.size() <= 120
        && request.resource.data.language in ['pt-BR', 'en'];
    }

    match /companies/{companyId} {
      function getMember() {
        return get(/databases/$(database)/documents/companies/$(companyId)/members/$(request.auth.uid)).data;
      }

      function hasRole(roles) {
        return hasSession() && getMember().role in roles;
      }

      function isMember() {
        return hasRole(['owner', 'manager', 'operator']);
      }

      function canViewFinances() {
        return hasRole(['owner', 'manager']);
      }

      function isOwner() {
        return hasRole(['owner']);
      }

      // A missing document reveals nothing, and the app listens to some before they exist.
      function isInMemberUnits() {
        return getMember().role == 'owner' || resource == null || resource.data.unitId in getMember().unitIds;
      }

      allow get: if isMember();

      match /members/{userId} {
        allow read: if isOwner();
        allow get: if hasSession() && userId == request.auth.uid;
      }

      match /units/{unitId} {
        allow read: if isOwner() || (isMember() && resource.data.id in getMember().unitIds);
      }

      match /feeRules/{feeRuleId} {
        allow read: if canViewFinances();
      }

      match /alerts/{alertId} {
        allow read: if isMember() && resource.data.recipientId == request.auth.uid;
        allow update: if isMember() && resource.data.recipientId == request.auth.uid
          && changesOnly(['read'])
          && request.resource.data.read is bool;
      }

      match /{collection}/{documentId} {
        allow read: if collection in ['devices', 'sales', 'salesSummaries'] && isMember() && isInMemberUnits();

        allow read: if collection in [
          'saleFees', 'receivables', 'receivableSummaries', 'statementEntries', 'ledgerSummaries', 'balances',
          'closingBalances', 'withdrawals', 'billPayments', 'saleRefunds', 'savedBills'
        ] && canViewFinances() && isInMemberUnits();

        allow read: if collection in ['invitations', 'auditEvents', 'apiKeys', 'webhookEndpoints', 'webhookDeliveries']
          && isOwner();
      }
    }
  }
}
