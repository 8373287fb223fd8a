rules_version = '2';

// Clients write only their own user documents. Every shared write is a server command.
// A collection that is not named here cannot be read or written by any client.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMembership(organizationId) {
      return get(/databases/$(database)/documents/memberships/$(organizationId + '_' + request.auth.uid)).data;
    }

    // A token from before a revocation stays refused, even after a new invite.
    function isActive(membership) {
      return membership.status == 'active'
        && (membership.revokedAt == null
          || membership.revokedAt < (request.auth.token.auth_time + 1) * 1000);
    }

    function coversVenue(membership, venueId) {
      return isActive(membership) && (membership.role == 'owner' || venueId in membership.venueIds);
    }

    function hasRole(venueId, roles) {
      let venue = get(/databases/$(database)/documents/venues/$(venueId)).data;
      let membership = getMembership(venue.organizationId);
      return coversVenue(membership, venueId) && membership.role in roles;
    }

    function isFloorStaff(venueId) {
      return hasRole(venueId, ['owner', 'manager', 'supervisor']);
    }

    function isManager(venueId) {
      return hasRole(venueId, ['owner', 'manager']);
    }

    function isDealer(venueId, userId) {
      return isUser(userId) && hasRole(venueId, ['dealer']);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function hasExactly(fields) {
      return request.resource.data.keys().hasAll(fields) && request.resource.data.keys().hasOnly(fields);
    }

    match /users/{userId} {
      function isValidProfile() {
        let profile = request.resource.data;
        return isText(profile.displayName, 80)
          && profile.mutedVenueIds is list
          && profile.mutedVenueIds.size() <= 500
          && profile.deletedAt == null;
      }

      // A deleted account's token stays valid for up to an hour, and must not bring data back.
      function isUndeletedOwner() {
        let userPath = /databases/$(database)/documents/users/$(userId);
        return isUser(userId) && (!exists(userPath) || get(userPath).data.deletedAt == null);
      }

      allow get: if isUser(userId);
      allow create: if isUser(userId)
        && hasExactly(['id', 'authSubject', 'displayName', 'email', 'mutedVenueIds', 'deletedAt'])
        && request.resource.data.id == userId
        && request.resource.data.authSubject == userId
        && request.resource.data.email == request.auth.token.get('email', '')
        && isValidProfile();
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName', 'mutedVenueIds'])
        && isValidProfile();

      match /devices/{deviceId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUndeletedOwner()
          && (hasExactly(['id', 'pushToken', 'updatedAt'])
            || (hasExactly(['id', 'pushToken', 'updatedAt', 'platform'])
              && request.resource.data.platform in ['ios', 'android']))
          && request.resource.data.id == deviceId
          && isText(request.resource.data.pushToken, 4096)
          && request.resource.data.updatedAt is number;
      }

      match /followedVenues/{venueId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUndeletedOwner()
          && hasExactly(['id', 'venueId', 'userId', 'createdAt'])
          && request.resource.data.id == venueId
          && request.resource.data.venueId == venueId
          && request.resource.data.userId == userId
          && request.resource.data.createdAt is number;
      }
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId);
    }

    match /organizations/{organizationId} {
      allow get: if isActive(getMembership(organizationId));
    }

    match /venueSummaries/{venueId} {
      allow get: if isFloorStaff(venueId);
    }

    // The collection-group query of the venue subscription.
    match /{path=**}/seats/{seatNo} {
      allow read: if isFloorStaff(resource.data.venueId);
    }

    match /venues/{venueId} {
      allow get: if coversVenue(getMembership(resource.data.organizationId), venueId);
      allow list: if isActive(getMembership(resource.data.organizationId))
        && getMembership(resource.data.organizationId).role == 'owner';

      match /tables/{tableId} {
        allow read: if isFloorStaff(venueId) || isDealer(venueId, resource.data.dealerUserId);

        match /seats/{seatNo} {
          allow read: if isFloorStaff(venueId)
            || isDealer(venueId, get(/databases/$(database)/documents/venues/$(venueId)/tables/$(tableId)).data.dealerUserId);
        }
      }

      match /dealerShifts/{shiftId} {
        allow read: if isFloorStaff(venueId) || isDealer(venueId, resource.data.userId);
      }

      match /floorRequests/{requestId} {
        allow read: if isFloorStaff(venueId) || isDealer(venueId, resource.data.raisedBy);
      }

      match /seatRequests/{requestId} {
        allow read: if isUser(resource.data.playerAppUserId) || isFloorStaff(venueId);
      }

      match /{collection}/{documentId} {
        allow read: if collection in ['guests', 'waitlist', 'attendance', 'rotations', 'transferRequests']
          && isFloorStaff(venueId);
        allow read: if collection in ['events', 'campaigns', 'activityLog'] && isManager(venueId);
      }
    }
  }
}
