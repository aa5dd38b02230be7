/** A phone's database at user_version 1, with one unsent draft. Later releases must still open it. */
export const VERSION_1_SQL = `
  CREATE TABLE accidents (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE user_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE device_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  INSERT INTO accidents VALUES ('5f0c7a52-3c1e-4b8a-9d55-0e6f2a7b9c11', '{
    "id": "5f0c7a52-3c1e-4b8a-9d55-0e6f2a7b9c11", "createdAt": "2026-12-22T01:00:00.000Z",
    "date": "2026-12-21", "role": "driver", "faultPct": 20, "insurerName": "삼성화재",
    "claimNo": null, "description": "추돌", "offerAmount": 1500000, "paidTreatmentAmount": null,
    "excludedDeductions": ["dailyAllowance"], "latestEstimate": null, "sharedAt": null,
    "injury": {
      "grade": 12, "hospitalDays": 5, "outpatientVisits": 10, "futureVisits": 10,
      "futureCostPerVisit": 50000, "daysOff": 20, "monthlyIncome": 3600000, "employment": "employed"
    },
    "sync": {
      "revision": 2, "creation": "unsent", "pendingFields": [], "isInjuryPending": true,
      "isEstimateRequested": true, "errorCode": null
    }
  }');
  PRAGMA user_version = 1;
`;
