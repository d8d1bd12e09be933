/** Android 7 ships SQLite 3.9: no upsert clause, `RETURNING` or `DROP COLUMN`. */
export const SCHEMA_VERSION_1 = [
  `CREATE TABLE switchers (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    protocol TEXT NOT NULL,
    model TEXT,
    hardwareId TEXT,
    host TEXT NOT NULL,
    port INTEGER NOT NULL,
    uniqueId TEXT,
    isConfirmed INTEGER NOT NULL,
    lastSeen TEXT
  )`,
  `CREATE TABLE accounts (
    id TEXT PRIMARY KEY NOT NULL,
    platform TEXT NOT NULL,
    channelName TEXT NOT NULL,
    channelId TEXT NOT NULL,
    tokenRef TEXT NOT NULL,
    status TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE destinations (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL,
    kind TEXT NOT NULL,
    accountId TEXT REFERENCES accounts (id),
    serverUrl TEXT NOT NULL,
    keyRef TEXT,
    maskedKey TEXT,
    isKeyUsed INTEGER NOT NULL,
    captureUrl TEXT,
    "order" INTEGER NOT NULL
  )`,
  `CREATE TABLE broadcasts (
    id TEXT PRIMARY KEY NOT NULL,
    accountId TEXT NOT NULL REFERENCES accounts (id),
    remoteBroadcastId TEXT NOT NULL,
    remoteStreamId TEXT,
    title TEXT NOT NULL,
    visibility TEXT NOT NULL,
    viewerUrl TEXT NOT NULL,
    state TEXT NOT NULL,
    scheduledAt TEXT,
    isEndPending INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE templates (
    id TEXT PRIMARY KEY NOT NULL,
    text TEXT NOT NULL
  )`,
  `CREATE TABLE lights (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    host TEXT NOT NULL,
    port INTEGER NOT NULL,
    input INTEGER,
    uniqueId TEXT,
    protocol TEXT NOT NULL,
    socketType TEXT,
    callPath TEXT,
    endPath TEXT,
    deviceId TEXT,
    username TEXT,
    passwordRef TEXT,
    version TEXT,
    displayAddress INTEGER,
    programTally INTEGER
  )`,
];
