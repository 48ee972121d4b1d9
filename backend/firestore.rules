rules_version = '2';

// Only a document's owner writes it, and only the fields listed here. All else is the server's:
// roles, measures, media keys, edits to another person's record, and every delete.
// The fields and ranges repeat core/records, and tests/rules holds the two together.
service cloud.firestore {
  match /databases/{database}/documents {
    // A missing field, or a comparison between a number and anything else, is an error and denies.
    // The checks lean on that, since a request may evaluate only 1,000 expressions.
    function isName(value) {
      return value.size() <= 80 && value.trim() != '';
    }
    function isOptionalName(value) {
      return value == null || value.matches('(?s).{1,80}');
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
    function isOptionalTime(value) {
      return value == null || value.matches('([01]\\d|2[0-3]):[0-5]\\d');
    }
    function isBetween(value, min, max) {
      return value >= min && value <= max;
    }
    function isOptionalBetween(value, min, max) {
      return value == null || (value >= min && value <= max);
    }
    function isOptionalWhole(value, min, max) {
      return value == null || (value is int && value >= min && value <= max);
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
      function isOwnWrite(record) {
        return record.ownerId == request.auth.uid
          && record.updatedAt == request.time
          && get(pathOf('members', record.ownerId)).data.role in ['owner', 'editor'];
      }
      // The checks of each collection read every one of its fields, so a count shuts out the rest.
      // The three that are added are ownerId, createdAt and updatedAt.
      function createsOwn(id, record, fieldCount) {
        return isOwnWrite(record)
          && record.size() == fieldCount + 3
          && isId(id)
          && isInstant(record.createdAt)
          && !exists(pathOf('deletions', id));
      }
      function createsOwnInPlot(id, record, fieldCount) {
        return createsOwn(id, record, fieldCount)
          && isId(record.plotId)
          && existsAfter(pathOf('plots', record.plotId));
      }
      // By lastOpId a phone that missed the reply sees that its edit has arrived.
      function editsOwn(fields) {
        return changesOnly(fields.concat(['updatedAt', 'lastOpId']))
          && isOwnWrite(request.resource.data)
          && isId(request.resource.data.lastOpId);
      }
      function hasPlaceAndTime(record) {
        let point = record.location;
        return isInstant(record.capturedAt)
          && point == { 'type': 'Point', 'coordinates': point.coordinates[0:2] }
          && isOnEarth(point.coordinates[0], point.coordinates[1])
          && record.locationSource in ['gps', 'centroid', 'manual']
          && (record.locationAccuracyM == null || record.locationAccuracyM >= 0);
      }

      allow get: if isMember();

      match /{collection}/{id} {
        allow read: if isMember() && collection in [
          'members', 'plots', 'scans', 'observations', 'doses', 'operations',
          'summaries', 'weather', 'risks', 'maps', 'deletions'
        ];
      }

      match /plots/{id} {
        function speciesOf(crop) {
          return {
            'vine': ['grape'],
            'olive': ['olive'],
            'fruit': ['apple', 'pear', 'peach', 'cherry', 'apricot', 'plum', 'almond'],
            'citrus': ['orange', 'mandarin', 'lemon', 'grapefruit'],
            'tropical': ['coffee', 'banana', 'mango', 'coconut', 'guava']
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
        function isPlot(plot) {
          return isName(plot.name)
            && plot.species in speciesOf(plot.crop).concat([null])
            && isOptionalName(plot.variety)
            && isOptionalWhole(plot.plantingYear, 1000, 2100)
            && isBetween(plot.rowSpacingM, 0.5, 10)
            && isBetween(plot.plantSpacingM, 0.2, 15)
            && plot.rowOrientation in [null, 'ns', 'nesw', 'ew', 'nwse']
            && plot.growthStage in [null, 'dormant', 'growing', 'bloom']
            && isBoundary(plot.boundary)
            && isBetween(plot.areaHa, 0.0001, 10000)
            && plot.timeZone.matches('[\\w/:+-]{1,64}');
        }

        allow create: if createsOwn(id, request.resource.data, 12) && isPlot(request.resource.data);
        allow update: if isPlot(request.resource.data) && editsOwn([
          'name', 'crop', 'species', 'variety', 'plantingYear', 'rowSpacingM', 'plantSpacingM',
          'rowOrientation', 'growthStage', 'boundary', 'areaHa', 'timeZone'
        ]);
      }

      match /scans/{id} {
        function isNewScan(scan) {
          return hasPlaceAndTime(scan)
            && scan.status == 'uploading'
            && scan.photoCount is int && isBetween(scan.photoCount, 1, 400)
            && isBetween(scan.markerSideMm, 100, 400)
            && isOptionalBetween(scan.focal35mm, 10, 200);
        }

        allow create: if createsOwnInPlot(id, request.resource.data, 9)
          && isNewScan(request.resource.data);
      }

      match /observations/{id} {
        function isObservation(observation) {
          return hasPlaceAndTime(observation)
            && observation.organ in ['leaf', 'flower', 'fruit', 'branch', 'trunk']
            && isOptionalName(observation.ownDiagnosis)
            && isOptionalNotes(observation.notes);
        }

        allow create: if createsOwnInPlot(id, request.resource.data, 8)
          && isObservation(request.resource.data);
        allow update: if isObservation(request.resource.data)
          && editsOwn(['location', 'locationSource', 'locationAccuracyM', 'ownDiagnosis', 'notes']);
      }

      match /doses/{id} {
        function isDose(dose) {
          return (dose.scanId == null || isId(dose.scanId))
            && isBetween(dose.trvM3Ha, 50, 100000)
            && dose.sprayerType in ['axial', 'tower', 'tunnel', 'pneumatic']
            && isOptionalName(dose.disease)
            && isOptionalName(dose.productName)
            && dose.productUnit in ['L', 'kg']
            && isBetween(dose.labelDosePerHa, 0.001, 100)
            && isBetween(dose.waterLHa, 1, 10000)
            && isBetween(dose.productPerHa, 0.000001, 100)
            && isBetween(dose.tankL, 5, 10000);
        }

        allow create: if createsOwnInPlot(id, request.resource.data, 11)
          && isDose(request.resource.data);
      }

      match /operations/{id} {
        // A full mix comes close to the limit on expressions. A list costs fewer than a chain of &&,
        // and a check written out costs fewer than a call.
        function allHold(checks) {
          return checks.hasOnly([true]);
        }
        function isProduct(product) {
          let number = product.authorisationNumber;
          let label = product.labelDosePerHa;
          let dose = product.dosePerHa;
          let hours = product.reentryHours;
          let days = product.preHarvestDays;
          return allHold([
            product.size() == 7,
            product.name == null || product.name.matches('(?s).{1,80}'),
            number == null || number.matches('(?s).{1,80}'),
            product.unit in [null, 'L', 'kg'],
            label == null || (label >= 0.001 && label <= 100),
            dose == null || (dose >= 0.000001 && dose <= (label == null ? 100 : label)),
            hours == null || (hours >= 0 && hours <= 2160),
            days == null || (days is int && days >= 0 && days <= 365)
          ]);
        }
        function isMix(products) {
          let count = products.size();
          return allHold([
            products is list,
            count <= 5,
            count < 1 || isProduct(products[0]),
            count < 2 || isProduct(products[1]),
            count < 3 || isProduct(products[2]),
            count < 4 || isProduct(products[3]),
            count < 5 || isProduct(products[4])
          ]);
        }
        function isOperation(operation) {
          return allHold([
            operation.type in ['spray', 'fertilize', 'harvest', 'other'],
            operation.status in ['planned', 'done', 'cancelled'],
            isDay(operation.plannedFor),
            (operation.status == 'done' ? isDay(operation.doneOn) : operation.doneOn == null),
            (operation.status == 'done' ? isInstant(operation.doneAt) : operation.doneAt == null),
            isOptionalNotes(operation.notes),
            (operation.doseCalcId == null || isId(operation.doseCalcId)),
            isOptionalName(operation.target),
            isMix(operation.products),
            isOptionalBetween(operation.waterLHa, 1, 10000),
            isOptionalBetween(operation.tankL, 5, 10000),
            isOptionalBetween(operation.treatedAreaHa, 0.0001, 10000),
            isOptionalTime(operation.startTime),
            isOptionalTime(operation.endTime),
            isOptionalWhole(operation.bbchStage, 0, 99),
            isOptionalName(operation.eppoCode),
            isOptionalName(operation.operator)
          ]);
        }

        allow create: if createsOwnInPlot(id, request.resource.data, 18)
          && isOperation(request.resource.data);
        allow update: if isOperation(request.resource.data) && editsOwn([
          'type', 'status', 'plannedFor', 'doneOn', 'doneAt', 'notes', 'target', 'products',
          'waterLHa', 'tankL', 'treatedAreaHa', 'startTime', 'endTime', 'bbchStage', 'eppoCode',
          'operator'
        ]);
      }
    }
  }
}
