const OF_PROJECT = 'TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE';

/** Entry N takes a database from version N to N + 1. A released entry never changes: add another. */
export const MIGRATIONS = [
  `
  CREATE TABLE presets (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, base TEXT NOT NULL, builtIn INTEGER NOT NULL
  );
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    sourceUri TEXT NOT NULL, sourceFormat TEXT NOT NULL,
    durationMs INTEGER NOT NULL, sampleRate INTEGER NOT NULL, channels INTEGER NOT NULL CHECK (channels IN (1, 2)),
    status TEXT NOT NULL, presetId TEXT NOT NULL REFERENCES presets (id),
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, errorMessage TEXT,
    pending TEXT NOT NULL, isExported INTEGER NOT NULL, beforeFile TEXT
  );
  CREATE TABLE analyses (
    projectId ${OF_PROJECT} PRIMARY KEY,
    integratedLufs REAL, truePeakDbtp REAL, samplePeakDbfs REAL, headroomDb REAL, crestDb REAL, correlation REAL,
    lowMidEnergyRatio REAL NOT NULL, harshnessIndex REAL NOT NULL, sibilanceIndex REAL NOT NULL,
    clippedSamples INTEGER NOT NULL, silenceLeadMs INTEGER NOT NULL, silenceTailMs INTEGER NOT NULL,
    rest TEXT NOT NULL
  );
  CREATE TABLE issues (
    id TEXT PRIMARY KEY, projectId ${OF_PROJECT}, position INTEGER NOT NULL,
    type TEXT NOT NULL, severity TEXT NOT NULL, startMs INTEGER NOT NULL, endMs INTEGER NOT NULL, note TEXT NOT NULL,
    rest TEXT NOT NULL,
    UNIQUE (projectId, position)
  );
  CREATE TABLE chainSettings (
    projectId ${OF_PROJECT} PRIMARY KEY, source TEXT NOT NULL,
    lowCutHz REAL NOT NULL, mudCutDb REAL NOT NULL, harshCutDb REAL NOT NULL, deEssDb REAL NOT NULL,
    compAmount REAL NOT NULL, stereoWidth REAL NOT NULL, monoBassHz REAL NOT NULL,
    targetLufs REAL NOT NULL, ceilingDbtp REAL NOT NULL
  );
  CREATE TABLE renders (
    projectId ${OF_PROJECT} PRIMARY KEY, fileUri TEXT NOT NULL,
    lufs REAL, truePeakDbtp REAL, matchGainDb REAL NOT NULL, createdAt TEXT NOT NULL,
    rest TEXT NOT NULL
  );
  CREATE TABLE exportRecords (
    id TEXT PRIMARY KEY, projectId ${OF_PROJECT}, position INTEGER NOT NULL,
    format TEXT NOT NULL, sampleRate INTEGER NOT NULL, channels INTEGER NOT NULL,
    fileUri TEXT NOT NULL, fileName TEXT NOT NULL, sizeBytes INTEGER NOT NULL,
    metadata TEXT NOT NULL, controls TEXT NOT NULL, stoppedShort INTEGER NOT NULL,
    masterIssues TEXT, createdAt TEXT NOT NULL,
    UNIQUE (projectId, position)
  );
  CREATE TABLE verifications (
    exportId TEXT PRIMARY KEY REFERENCES exportRecords (id) ON DELETE CASCADE,
    durationMatch INTEGER NOT NULL, durationDeltaMs INTEGER NOT NULL, truePeakDbtp REAL, clippedSamples INTEGER NOT NULL,
    formatOk INTEGER NOT NULL, sampleRateOk INTEGER NOT NULL, channelsOk INTEGER NOT NULL,
    metadataPresent INTEGER NOT NULL, overall TEXT NOT NULL, summary TEXT NOT NULL,
    integratedLufs REAL, bitRateKbps REAL, checks TEXT NOT NULL, leftOut TEXT NOT NULL
  );
  CREATE TABLE releaseItems (
    projectId ${OF_PROJECT}, key TEXT NOT NULL, auto INTEGER NOT NULL, state TEXT NOT NULL,
    PRIMARY KEY (projectId, key)
  );
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1), defaultPresetId TEXT NOT NULL REFERENCES presets (id),
    defaultFormat TEXT NOT NULL, includeAudioInSupport INTEGER NOT NULL, crashReports INTEGER NOT NULL
  );
  CREATE TABLE reports (
    id TEXT PRIMARY KEY, kind TEXT NOT NULL, createdAt TEXT NOT NULL,
    body TEXT NOT NULL, audioUri TEXT, failure TEXT
  );
  `,
  `
  ALTER TABLE verifications ADD COLUMN rest TEXT;
  UPDATE verifications SET rest = json_object(
    'summary', summary, 'integratedLufs', integratedLufs, 'bitRateKbps', bitRateKbps,
    'checks', json(checks), 'leftOut', json(leftOut), 'tags', NULL, 'sound', NULL
  );
  ALTER TABLE verifications DROP COLUMN summary;
  ALTER TABLE verifications DROP COLUMN integratedLufs;
  ALTER TABLE verifications DROP COLUMN bitRateKbps;
  ALTER TABLE verifications DROP COLUMN checks;
  ALTER TABLE verifications DROP COLUMN leftOut;
  `,
];
