rules_version = '2';

// Members read a workspace's records. Only a document's owner writes it, and only the kinds and
// fields named here. The server writes all else: roles, measures, the other kinds of record,
// edits to another person's record, and every delete.
// The kinds, fields and ranges repeat core/records, and tests/rules holds the two together.
service cloud.firestore {
  match /databases/{database}/documents {
    // Reading a missing field, or comparing a number with anything else, is an error and denies.
    // So a field that older documents lack is read with get(name, null).
    function isName(value) {
      return value.size() <= 80 && value.trim() != '';
    }
    function isOptionalName(value) {
      return value == null || isName(value);
    }
    function isOptionalNotes(value) {
      return value == null || (value.size() <= 2000 && value.trim() != '');
    }
    function isId(value) {
      return value.matches('[\\w-]{1,128}');
    }
    function isInstant(value) {
      return value.matches('\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:\\d\\d[.]\\d{3}Z');
    }
    function isDay(value) {
      return value.matches('\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])');
    }
    function isOptionalDay(value) {
      return value == null || isDay(value);
    }
    function isBetween(value, min, max) {
      return value >= min && value <= max;
    }
    function isWholeBetween(value, min, max) {
      return value is int && isBetween(value, min, max);
    }
    function isOnEarth(lng, lat) {
      return isBetween(lng, -180, 180) && isBetween(lat, -90, 90);
    }
    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /users/{userId} {
      function isProfile(user) {
        return isName(user.displayName)
          && user.orgType in ['farmer', 'technician', 'distributor', 'consortium', 'research']
          && user.language in [null, 'en', 'it', 'es']
          && user.units in ['metric', 'us']
          && user.riskAlerts is bool;
      }

      allow get: if request.auth.uid == userId;
      allow update: if request.auth.uid == userId
        && changesOnly(['displayName', 'orgType', 'language', 'units', 'riskAlerts'])
        && isProfile(request.resource.data);

      match /alerts/{alertId} {
        allow read: if request.auth.uid == userId;
      }
    }

    // "My workspaces" is one query across the members of all of them.
    match /{anywhere=**}/members/{memberId} {
      allow list: if resource.data.userId == request.auth.uid;
    }

    match /workspaces/{workspaceId} {
      function pathOf(collection, id) {
        return /databases/$(database)/documents/workspaces/$(workspaceId)/$(collection)/$(id);
      }
      function isMember() {
        return exists(pathOf('members', request.auth.uid));
      }
      function mayEdit() {
        return get(pathOf('members', request.auth.uid)).data.role in ['owner', 'editor'];
      }
      function writesOwn() {
        return request.resource.data.ownerId == request.auth.uid
          && request.resource.data.updatedAt == request.time
          && mayEdit();
      }
      function createsOwn(id, fields) {
        let record = request.resource.data;
        return writesOwn()
          && record.keys().hasOnly(fields.concat(['ownerId', 'createdAt', 'updatedAt']))
          && isInstant(record.createdAt)
          && isId(id)
          && !exists(pathOf('deletions', id));
      }
      // By lastOpId a phone that missed the reply sees that its edit has arrived.
      function editsOwn(fields) {
        return writesOwn()
          && changesOnly(fields.concat(['updatedAt', 'lastOpId']))
          && isId(request.resource.data.lastOpId);
      }

      function placeFields() {
        return ['location', 'locationSource', 'locationAccuracyM'];
      }
      function hasPlace(record) {
        let point = record.location;
        return point == { 'type': 'Point', 'coordinates': point.coordinates[0:2] }
          && isOnEarth(point.coordinates[0], point.coordinates[1])
          && record.locationSource in ['gps', 'centroid', 'manual']
          && (record.locationAccuracyM == null || record.locationAccuracyM >= 0);
      }
      function capturesOwn(id, fields) {
        let record = request.resource.data;
        return createsOwn(id, fields.concat(placeFields()).concat(['plotId', 'capturedAt']))
          && isId(record.plotId)
          && exists(pathOf('plots', record.plotId))
          && isInstant(record.capturedAt)
          && hasPlace(record);
      }

      allow get: if isMember();

      match /{collection}/{id} {
        allow read: if isMember() && collection in [
          'copperBalances',
          'deletions',
          'doses',
          'holders',
          'gaugeReadings',
          'maps',
          'members',
          'observations',
          'operations',
          'plots',
          'products',
          'risks',
          'scans',
          'sprayers',
          'summaries',
          'trapCounts',
          'traps',
          'weather'
        ];
      }

      match /plots/{id} {
        function plotFields() {
          return [
            'name', 'crop', 'species', 'variety', 'plantingYear', 'rowSpacingM', 'plantSpacingM',
            'rowOrientation', 'growthStage', 'form', 'tape', 'parcelRef',
            'firstCatches', 'greenTipOn', 'bloomFrom', 'bloomTo', 'blightNearby', 'modelSwitches',
            'boundary', 'areaHa', 'timeZone'
          ];
        }
        function speciesOf(crop) {
          return {
            'vine': ['grape'],
            'olive': ['olive'],
            'fruit': ['apple', 'pear', 'peach', 'cherry', 'apricot', 'plum', 'almond'],
            'citrus': ['orange', 'mandarin', 'lemon', 'grapefruit'],
            'tropical': ['coffee', 'banana', 'mango', 'coconut', 'guava', 'papaya']
          }[crop];
        }
        // Rules have no loops, so they see the outer ring's size and its ends, not every corner.
        function isBoundary(boundary) {
          let outer = boundary.rings[0].points;
          return boundary.keys() == ['rings']
            && isBetween(outer.size(), 4, 5000)
            && isOnEarth(outer[0].lng, outer[0].lat)
            && outer[0] == outer[outer.size() - 1];
        }
        function isOptionalTape(tape) {
          return tape == null || (
            tape.keys().hasOnly(['heightM', 'widthM', 'measuredOn'])
              && isBetween(tape.heightM, 0.1, 30)
              && isBetween(tape.widthM, 0.05, 20)
              && isDay(tape.measuredOn)
          );
        }
        function areOptionalFirstCatches(days) {
          return days == null || (
            days.keys().hasOnly(['codlingMoth', 'orientalFruitMoth', 'peachTwigBorer', 'redScale'])
              && isOptionalDay(days.get('codlingMoth', null))
              && isOptionalDay(days.get('orientalFruitMoth', null))
              && isOptionalDay(days.get('peachTwigBorer', null))
              && isOptionalDay(days.get('redScale', null))
          );
        }
        function areOptionalSwitches(switches) {
          return switches == null || (
            switches.values().hasOnly([null, true, false]) && switches.keys().hasOnly([
              'downyMildew', 'powderyMildew', 'botrytis', 'blackRot', 'peacockSpot', 'oliveFly',
              'appleScab', 'pearScab', 'peachLeafCurl', 'brownRot', 'fireBlight', 'codlingMoth',
              'orientalFruitMoth', 'peachTwigBorer', 'alternariaBrownSpot', 'citrusBlackSpot',
              'medfly', 'redScale', 'coffeeRust', 'blackSigatoka', 'mangoAnthracnose'
            ])
          );
        }
        function hasSeason(plot) {
          return areOptionalFirstCatches(plot.get('firstCatches', null))
            && isOptionalDay(plot.get('greenTipOn', null))
            && isOptionalDay(plot.get('bloomFrom', null))
            && isOptionalDay(plot.get('bloomTo', null))
            && plot.get('blightNearby', null) in [null, 'none', 'lastYear', 'active']
            && areOptionalSwitches(plot.get('modelSwitches', null));
        }
        function isPlot(plot) {
          return isName(plot.name)
            && plot.species in speciesOf(plot.crop).concat([null])
            && isOptionalName(plot.variety)
            && (plot.plantingYear == null || isWholeBetween(plot.plantingYear, 1000, 2100))
            && isBetween(plot.rowSpacingM, 0.5, 10)
            && isBetween(plot.plantSpacingM, 0.2, 15)
            && plot.rowOrientation in [null, 'ns', 'nesw', 'ew', 'nwse']
            && plot.growthStage in [null, 'dormant', 'growing', 'bloom']
            && plot.get('form', null) in [null, 'hedge', 'trees']
            && isOptionalTape(plot.get('tape', null))
            && isOptionalName(plot.get('parcelRef', null))
            && hasSeason(plot)
            && isBoundary(plot.boundary)
            && isBetween(plot.areaHa, 0.0001, 10000)
            && plot.timeZone.matches('[\\w/:+-]{1,64}');
        }

        allow create: if createsOwn(id, plotFields()) && isPlot(request.resource.data);
        allow update: if editsOwn(plotFields()) && isPlot(request.resource.data);
      }

      match /scans/{id} {
        function isNewScan(scan) {
          return scan.status == 'uploading'
            && isWholeBetween(scan.photoCount, 1, 400)
            && isBetween(scan.markerSideMm, 100, 400)
            && (scan.focal35mm == null || isBetween(scan.focal35mm, 10, 200))
            && isOptionalName(scan.get('label', null));
        }

        allow create: if isNewScan(request.resource.data)
          && capturesOwn(id, ['status', 'photoCount', 'markerSideMm', 'focal35mm', 'label']);
        allow update: if editsOwn(['label']) && isOptionalName(request.resource.data.label);
      }

      match /trapCounts/{id} {
        function isTrapCount(record) {
          return isId(record.plotId)
            && exists(pathOf('plots', record.plotId))
            && isId(record.trapId)
            && isDay(record.day)
            && isWholeBetween(record.count, 0, 100000);
        }

        allow create: if createsOwn(id, ['plotId', 'trapId', 'day', 'count'])
          && isTrapCount(request.resource.data);
      }

      match /observations/{id} {
        function opinionFields() {
          return ['confirmedDisease', 'ownDiagnosis', 'notes'];
        }
        function hasOpinion(observation) {
          return isOptionalName(observation.get('confirmedDisease', null))
            && isOptionalName(observation.ownDiagnosis)
            && isOptionalNotes(observation.notes);
        }

        allow create: if capturesOwn(id, opinionFields().concat(['organ']))
          && request.resource.data.organ in ['leaf', 'flower', 'fruit', 'branch', 'trunk']
          && hasOpinion(request.resource.data);
        allow update: if editsOwn(opinionFields().concat(placeFields()))
          && hasPlace(request.resource.data)
          && hasOpinion(request.resource.data);
      }
    }
  }
}
