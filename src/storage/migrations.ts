const OF_PROJECT = 'TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE';

/** A JSON column, or NULL where it is damaged, since SQLite's JSON functions would fail the whole migration. */
const intact = (column: string): string => `json(iif(json_valid(${column}), ${column}, NULL))`;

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
  ALTER TABLE projects DROP COLUMN isExported;
  ALTER TABLE projects ADD COLUMN usedAt TEXT NOT NULL DEFAULT '';
  ALTER TABLE projects ADD COLUMN isUnreadable INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE projects ADD COLUMN correction TEXT;
  ALTER TABLE projects ADD COLUMN repairSwitches TEXT NOT NULL DEFAULT '{"byDefault":false,"switched":{}}';
  ALTER TABLE projects ADD COLUMN handSet TEXT;
  ALTER TABLE projects ADD COLUMN listening TEXT NOT NULL
    DEFAULT '{"mode":"after","dividerShare":0.5,"loop":null,"looping":false}';

  -- Version 1 kept music or speech only in its reports, and did not say whether the user had chosen it.
  CREATE TABLE known AS SELECT
    id, ${intact('pending')} AS asked,
    (SELECT ${intact('rest')} ->> 'content' FROM analyses WHERE projectId = id) AS analyzedAs,
    (SELECT ${intact('rest')} ->> '$.after.content' FROM renders WHERE projectId = id) AS renderedAs
  FROM projects;
  UPDATE known SET analyzedAs = NULL WHERE analyzedAs NOT IN ('music', 'speech');

  ALTER TABLE exportRecords ADD COLUMN recipe TEXT;
  UPDATE exportRecords SET recipe = json_object(
    'presetId', coalesce(asked ->> '$.render.previous.presetId', presetId), 'controls', ${intact('controls')},
    'content', coalesce(renderedAs, analyzedAs), 'repairs', json_array()
  ) FROM known JOIN projects USING (id) WHERE known.id = projectId;
  ALTER TABLE exportRecords DROP COLUMN controls;
  ALTER TABLE exportRecords DROP COLUMN stoppedShort;
  ALTER TABLE exportRecords DROP COLUMN masterIssues;

  UPDATE projects SET
    usedAt = updatedAt,
    beforeFile = NULL,
    correction = coalesce(asked ->> '$.analyze.content', analyzedAs, renderedAs),
    repairSwitches = iif(asked ->> '$.render.isWash', '{"byDefault":true,"switched":{}}', repairSwitches),
    pending = json_object(
      'analyze', json(iif(asked ->> 'analyze' IS NULL, 'false', 'true')),
      'render', CASE asked ->> '$.render.isWash' WHEN 1 THEN 'wash' WHEN 0 THEN 'render' END,
      'export', asked -> 'export',
      'previous', json_set(
        asked -> '$.render.previous', '$.correction', coalesce(renderedAs, analyzedAs),
        '$.repairSwitches', json(repairSwitches), '$.handSet', NULL
      )
    )
  FROM known WHERE known.id = projects.id;
  DROP TABLE known;

  -- These are measured again when a project opens. A render's row stays, to say that there was one.
  DELETE FROM analyses;
  DELETE FROM issues;
  ALTER TABLE renders DROP COLUMN rest;
  ALTER TABLE renders DROP COLUMN fileUri;
  ALTER TABLE renders ADD COLUMN fileUri TEXT;
  ALTER TABLE renders ADD COLUMN rest TEXT NOT NULL DEFAULT '{}';

  ALTER TABLE verifications ADD COLUMN rest TEXT NOT NULL DEFAULT '{}';
  UPDATE verifications SET rest = json_object(
    'checks', ${intact('checks')}, 'leftOut', ${intact('leftOut')}, 'tags', NULL, 'sound', NULL
  );
  ALTER TABLE verifications DROP COLUMN checks;
  ALTER TABLE verifications DROP COLUMN leftOut;

  -- An automatic item counts as dismissed at its worst, so that no warning which the user has seen comes back.
  ALTER TABLE releaseItems ADD COLUMN underlying TEXT NOT NULL DEFAULT 'todo';
  UPDATE releaseItems SET underlying = iif(state = 'dismissed', iif(auto, 'warn', 'todo'), state);
  `,
];
