rules_version = '2';

// functions/domain/collections.js states the same read rules for the server and the phone's cache.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token outlives its revocation by up to an hour, so the session document decides.
    function hasSession() {
      return request.auth != null
        && exists(/databases/$(database)/documents/accounts/$(request.auth.uid)/sessions/$(request.auth.token.sessionId));
    }

    function getMember(orgId) {
      return get(/databases/$(database)/documents/organizations/$(orgId)/members/$(request.auth.uid)).data;
    }

    function isActiveMember(orgId) {
      return hasSession() && getMember(orgId).status == 'active';
    }

    match /accounts/{uid} {
      allow get: if isUser(uid) && hasSession();

      match /sessions/{sessionId} {
        // A phone may watch its own session after the deletion, to learn of it.
        allow get: if isUser(uid) && request.auth.token.sessionId == sessionId;
        allow read: if isUser(uid) && hasSession();
      }
    }

    match /newsItems/{newsId} {
      function getOrgId() {
        return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data.orgId;
      }

      allow read: if isActiveMember(getOrgId()) && getMember(getOrgId()).role == 'admin';
    }

    match /organizations/{orgId} {
      function isAdmin() {
        return isActiveMember(orgId) && getMember(orgId).role == 'admin';
      }

      function canCoordinate() {
        return isActiveMember(orgId) && getMember(orgId).role in ['admin', 'coordinator'];
      }

      function hasAllProjects() {
        return isActiveMember(orgId)
          && (getMember(orgId).role == 'admin' || getMember(orgId).projectIds == 'all');
      }

      function hasProject(projectId) {
        return hasAllProjects()
          || (isActiveMember(orgId) && (projectId == 'none' || projectId in getMember(orgId).projectIds));
      }

      function canReadProjectRecord() {
        return hasAllProjects() || hasProject(resource.data.projectId);
      }

      function hasSection(section) {
        return isActiveMember(orgId)
          && (getMember(orgId).role == 'admin' || section in getMember(orgId).sections);
      }

      function isOwnedBy(ownerField) {
        return isActiveMember(orgId) && isUser(resource.data[ownerField]);
      }

      // The outbox reads a document after a denied write, to learn whether it exists.
      function isAbsent() {
        return isActiveMember(orgId) && resource == null;
      }

      function isText(value, minLength, maxLength) {
        return value is string && value.size() >= minLength && value.size() <= maxLength;
      }

      function isId(value) {
        return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
      }

      function getProject(projectId) {
        return get(/databases/$(database)/documents/organizations/$(orgId)/projects/$(projectId)).data;
      }

      // A member with all projects also has the id of a project whose creation was refused.
      function hasStoredProject(projectId) {
        return hasProject(projectId)
          && exists(/databases/$(database)/documents/organizations/$(orgId)/projects/$(projectId));
      }

      function hasActiveProject(projectId) {
        return hasProject(projectId) && getProject(projectId).status != 'archived';
      }

      function getMetadataFields() {
        return ['id', 'orgId', 'projectId', 'createdAt', 'updatedAt', 'revision', 'mutationId'];
      }

      function isOwnerCreate(id, ownerField, contentFields) {
        let data = request.resource.data;
        return isActiveMember(orgId) && isUser(data[ownerField])
          && data.keys().hasOnly(getMetadataFields().concat([ownerField]).concat(contentFields))
          && data.id == id && data.orgId == orgId && isId(data.projectId) && isId(data.mutationId)
          && data.revision == 1 && data.createdAt == request.time && data.updatedAt == request.time;
      }

      function isNextRevision(ownerField) {
        let data = request.resource.data;
        return isOwnedBy(ownerField) && !('deletedAt' in resource.data)
          && !data.diff(resource.data).affectedKeys().hasAny([ownerField, 'id', 'orgId', 'projectId', 'createdAt'])
          && isId(data.mutationId) && data.revision == resource.data.revision + 1
          && data.updatedAt == request.time;
      }

      function isOwnerUpdate(ownerField, editableFields) {
        return isNextRevision(ownerField)
          && request.resource.data.diff(resource.data).affectedKeys()
            .hasOnly(getMetadataFields().concat(editableFields));
      }

      function isOwnerTombstone(ownerField) {
        let data = request.resource.data;
        return 'deletedAt' in data && data.deletedAt is int && data.deletedAt > 0
          && data.keys().hasOnly(getMetadataFields().concat([ownerField, 'deletedAt']))
          && isNextRevision(ownerField);
      }

      allow get: if isActiveMember(orgId);

      // Written only by the server.

      match /members/{uid} {
        allow read: if isActiveMember(orgId);
      }
      match /projects/{id} {
        allow read: if canReadProjectRecord();
      }
      match /nodes/{id} {
        allow read: if canReadProjectRecord();
      }
      match /departmentProgress/{id} {
        allow read: if canReadProjectRecord();
      }
      match /deliveries/{id} {
        allow read: if canReadProjectRecord();
      }
      match /checklistItems/{id} {
        allow read: if canReadProjectRecord();
      }
      match /tasks/{id} {
        allow read: if canReadProjectRecord();
      }
      match /conversations/{id} {
        allow read: if canReadProjectRecord();
      }
      match /activity/{id} {
        function canReadSection(section) {
          return section == 'project'
            || (section in ['schedules', 'data_centre'] && hasSection(section))
            || (section == 'work_hours' && canCoordinate() && hasSection(section));
        }

        allow read: if isAdmin() || (canReadProjectRecord() && canReadSection(resource.data.section));
      }
      match /resources/{id} {
        allow read: if hasSection('schedules');
      }
      match /busyIntervals/{id} {
        allow read: if hasSection('schedules');
      }
      match /bookings/{id} {
        allow read: if hasSection('schedules') && canReadProjectRecord();
      }
      match /workHours/{id} {
        allow read: if hasSection('work_hours')
          && ((canCoordinate() && canReadProjectRecord()) || isOwnedBy('uid'));
      }
      match /dataAssets/{id} {
        allow read: if hasSection('data_centre') && canReadProjectRecord();
      }
      match /reports/{id} {
        allow read: if isOwnedBy('createdBy');
      }
      match /notifications/{id} {
        allow read: if isOwnedBy('uid');
      }
      match /shortlists/{id} {
        allow read: if isAdmin();
      }

      // Written only by their owner. A deletion is an update to a tombstone.

      match /projects/{projectId}/messages/{id} {
        function isOwnPhotoKey(keys, index) {
          return keys.size() <= index
            || keys[index].matches(orgId + '/projects/' + projectId + '/' + request.auth.uid + '/[A-Za-z0-9]{1,40}');
        }

        function isValidMessage(data) {
          return data.projectId == projectId && data.clientId == id
            && data.photoKeys is list && data.photoKeys.size() <= 4
            && isOwnPhotoKey(data.photoKeys, 0) && isOwnPhotoKey(data.photoKeys, 1)
            && isOwnPhotoKey(data.photoKeys, 2) && isOwnPhotoKey(data.photoKeys, 3)
            && isText(data.text, data.photoKeys.size() == 0 ? 1 : 0, 4000)
            && (data.replyToId == null || isId(data.replyToId))
            && data.mentions is list && data.mentions.size() <= 50
            && getProject(projectId).memberIds.hasAll(data.mentions);
        }

        allow read: if hasProject(projectId);
        allow create: if hasActiveProject(projectId)
          && isOwnerCreate(id, 'senderUid', ['clientId', 'text', 'photoKeys', 'replyToId', 'mentions'])
          && isValidMessage(request.resource.data);
        allow update: if hasProject(projectId) && isOwnerTombstone('senderUid');
      }

      match /receipts/{id} {
        function isValidPosition(field, minimum) {
          let position = request.resource.data.get(field, 0);
          return position is int && position >= minimum && position <= request.time.toMillis();
        }

        allow get: if isAbsent();
        allow read: if isOwnedBy('uid') || canReadProjectRecord();
        allow create: if isOwnerCreate(id, 'uid', ['receivedAt', 'readAt'])
          && id == request.auth.uid + '_' + request.resource.data.projectId
          && hasStoredProject(request.resource.data.projectId)
          && isValidPosition('receivedAt', 0) && isValidPosition('readAt', 0);
        allow update: if isOwnerUpdate('uid', ['receivedAt', 'readAt'])
          && hasProject(resource.data.projectId)
          && isValidPosition('receivedAt', resource.data.get('receivedAt', 0))
          && isValidPosition('readAt', resource.data.get('readAt', 0));
      }

      match /notes/{id} {
        function isLiveNode(projectId, nodeId) {
          let node = get(/databases/$(database)/documents/organizations/$(orgId)/nodes/$(nodeId)).data;
          return node.projectId == projectId && !('deletedAt' in node);
        }

        function isValidNote(data) {
          return hasActiveProject(data.projectId) && isText(data.body, 1, 4000) && isId(data.nodeId)
            && (data.nodeId == data.projectId || isLiveNode(data.projectId, data.nodeId));
        }

        allow get: if isAbsent();
        allow read: if canReadProjectRecord();
        allow create: if isOwnerCreate(id, 'authorUid', ['nodeId', 'body'])
          && isValidNote(request.resource.data);
        allow update: if (isOwnerTombstone('authorUid') && hasActiveProject(resource.data.projectId))
          || (isOwnerUpdate('authorUid', ['body']) && isValidNote(request.resource.data));
      }

      match /logEntries/{id} {
        function isValidLogEntry(data) {
          return isText(data.text, 1, 2000) && data.date is string
            && data.date.matches('20[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
        }

        allow get: if isAbsent();
        allow read: if hasSection('team_log') && canReadProjectRecord();
        allow create: if hasSection('team_log') && isOwnerCreate(id, 'authorUid', ['text', 'date'])
          && (request.resource.data.projectId == 'none' || hasActiveProject(request.resource.data.projectId))
          && isValidLogEntry(request.resource.data);
        allow update: if hasSection('team_log') && hasProject(resource.data.projectId)
          && (isOwnerTombstone('authorUid')
            || (isOwnerUpdate('authorUid', ['text', 'date']) && isValidLogEntry(request.resource.data)));
      }

      match /recentProjects/{id} {
        allow get: if isAbsent();
        allow read: if isOwnedBy('uid');
        allow create: if isOwnerCreate(id, 'uid', ['openedAt'])
          && id == request.auth.uid + '_' + request.resource.data.projectId
          && hasStoredProject(request.resource.data.projectId) && request.resource.data.openedAt is int;
        allow update: if isOwnerUpdate('uid', ['openedAt']) && hasProject(resource.data.projectId)
          && request.resource.data.openedAt is int
          && request.resource.data.openedAt >= resource.data.openedAt;
      }

      match /supportTickets/{id} {
        function isValidTicket(data) {
          return data.projectId == 'none' && data.status == 'open'
            && isText(data.subject, 1, 120) && isText(data.body, 1, 4000)
            && (data.screenshotKey == null
              || data.screenshotKey.matches(orgId + '/support/' + request.auth.uid + '/[A-Za-z0-9]{1,40}'));
        }

        allow get: if isAbsent();
        allow read: if isOwnedBy('uid');
        allow create: if isOwnerCreate(id, 'uid', ['subject', 'body', 'screenshotKey', 'status'])
          && isValidTicket(request.resource.data);
        allow update: if isOwnerUpdate('uid', ['status']) && request.resource.data.status == 'closed';
      }
    }
  }
}
