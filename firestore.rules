rules_version = '2';

// Whatever is not allowed below is denied. The numbers repeat domain/src/limits, and
// test/rules holds the two together.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getUserPath(userId) {
      return /databases/$(database)/documents/users/$(userId);
    }

    // Read from the database, because an ID token outlives a ban by up to an hour.
    function isActiveMember(userId) {
      return get(getUserPath(userId)).data.status == 'active';
    }

    function isModerator() {
      return request.auth != null
        && get(/databases/$(database)/documents/roles/$(request.auth.uid)).data.role == 'moderator'
        && (!exists(getUserPath(request.auth.uid)) || isActiveMember(request.auth.uid));
    }

    function getMatchId(peerId) {
      return request.auth.uid < peerId
        ? request.auth.uid + '_' + peerId
        : peerId + '_' + request.auth.uid;
    }

    function isInActiveMatch(matchId) {
      let pair = get(/databases/$(database)/documents/matches/$(matchId)).data;
      return request.auth != null
        && request.auth.uid in pair.userIds
        && pair.state == 'active'
        && isActiveMember(request.auth.uid);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isNonBlankText(value, maxLength) {
      return isText(value, maxLength) && value.trim().size() > 0;
    }

    function isIntInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isUniqueList(value, minSize, maxSize) {
      return value is list
        && isIntInRange(value.size(), minSize, maxSize)
        && value.toSet().size() == value.size();
    }

    // Rules cannot loop, so the joined list is checked. The server drops ids that do not exist.
    function isBadgeIdList(value, minSize, maxSize) {
      return isUniqueList(value, minSize, maxSize)
        && (value.size() == 0
          || (value.join(',').matches('[A-Za-z]{1,32}(,[A-Za-z]{1,32})*')
            && value.join(',').split(',') == value));
    }

    function isValidPreferences(prefs) {
      return prefs.diff(resource.data.prefs).affectedKeys()
          .hasOnly(['ageMin', 'ageMax', 'distanceKm', 'badgeIds'])
        && isIntInRange(prefs.ageMin, 18, 99)
        && isIntInRange(prefs.ageMax, prefs.ageMin, 99)
        && isIntInRange(prefs.distanceKm, 1, 500)
        && isBadgeIdList(prefs.badgeIds, 0, 10);
    }

    function isValidNotifications(choices) {
      return choices.keys().hasOnly(['match', 'message', 'game', 'superLike', 'photoReminder'])
        && choices['match'] is bool
        && choices.message is bool
        && choices.game is bool
        && choices.superLike is bool
        && choices.photoReminder is bool;
    }

    function isValidProfileEdit(user) {
      let genders = ['woman', 'man', 'nonBinary'];
      return user.diff(resource.data).affectedKeys().hasOnly(
          ['name', 'bio', 'gender', 'seeking', 'identityBadgeIds', 'prefs', 'notifications'])
        && isNonBlankText(user.name, 40)
        && isText(user.bio, 300)
        && user.gender in genders
        && isUniqueList(user.seeking, 1, genders.size())
        && user.seeking.hasOnly(genders)
        && isBadgeIdList(user.identityBadgeIds, 1, 5)
        && isValidPreferences(user.prefs)
        && isValidNotifications(user.notifications);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
      allow update: if isOwner(userId)
        && resource.data.status == 'active'
        && isValidProfileEdit(request.resource.data);
    }

    match /balances/{userId} {
      allow get: if isOwner(userId);
    }

    match /entitlements/{userId} {
      allow get: if isOwner(userId);
    }

    match /freshPhotos/{photoId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /earnedBadges/{badgeId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /boosts/{boostId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /notices/{noticeId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /uploads/{uploadId} {
      allow read: if isOwner(resource.data.userId)
        || (isInActiveMatch(getMatchId(resource.data.userId))
          && isActiveMember(resource.data.userId));
    }

    match /matches/{matchId} {
      allow read: if request.auth != null
        && (request.auth.uid in resource.data.listedFor
          || request.auth.uid in resource.data.unseenBy)
        && isActiveMember(request.auth.uid);
    }

    match /messages/{messageId} {
      function isValidTextMessage(message) {
        return message.keys().hasOnly(['id', 'channelId', 'senderId', 'kind', 'text', 'createdAt'])
          && message.id == messageId
          && messageId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,159}')
          && message.kind == 'text'
          && isNonBlankText(message.text, 2000)
          && message.createdAt == request.time;
      }

      // The counter names one message, so a batch cannot store several for one increment.
      function isCounted() {
        let counterPath = /databases/$(database)/documents/messageCounters/$(request.auth.uid);
        return getAfter(counterPath).data.lastMessageId == messageId;
      }

      function isPeerActive(matchId) {
        return isActiveMember(matchId.split('_').removeAll([request.auth.uid])[0]);
      }

      allow read: if isInActiveMatch(resource.data.channelId);
      allow create: if isOwner(request.resource.data.senderId)
        && isValidTextMessage(request.resource.data)
        && isInActiveMatch(request.resource.data.channelId)
        && isPeerActive(request.resource.data.channelId)
        && isCounted();
    }

    // The message rate limit. Its owner can only increment the counter; the server resets it.
    match /messageCounters/{userId} {
      function isIncrement(previous) {
        let counter = request.resource.data;
        return counter.diff(previous).affectedKeys().hasOnly(['messageCount', 'lastMessageId'])
          && counter.messageCount == previous.get('messageCount', 0) + 1
          && isIntInRange(counter.messageCount, 1, 1000)
          && isText(counter.lastMessageId, 160);
      }

      allow create: if isOwner(userId) && isIncrement({}) && isActiveMember(userId);
      allow update: if isOwner(userId) && isIncrement(resource.data) && isActiveMember(userId);
    }

    match /readMarkers/{markerId} {
      function isValidReadMarker(marker) {
        return marker.keys().hasOnly(['userId', 'peerId', 'readAt'])
          && isOwner(marker.userId)
          && markerId == marker.userId + '_' + marker.peerId
          && marker.readAt is int
          && marker.readAt >= 0
          && isInActiveMatch(getMatchId(marker.peerId));
      }

      allow read: if isOwner(resource.data.userId);
      allow create: if isValidReadMarker(request.resource.data);
      allow update: if isValidReadMarker(request.resource.data)
        && request.resource.data.readAt >= resource.data.readAt;
    }

    match /moderationSignals/{signalId} {
      allow get: if isModerator();
    }
  }
}
