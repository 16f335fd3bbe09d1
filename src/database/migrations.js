/**
 * Migration N is at index N - 1 and lists single statements. Append only: never
 * edit a released migration. Timestamps are milliseconds since the Unix epoch.
 */
export const MIGRATIONS = [
  [
    `CREATE TABLE profiles (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      name TEXT NOT NULL CHECK (name <> ''),
      birthDate TEXT CHECK (birthDate IS date(birthDate)),
      sex TEXT CHECK (sex IN ('female', 'male')),
      isChild INTEGER NOT NULL CHECK (isChild IN (0, 1)),
      color TEXT NOT NULL CHECK (color LIKE '#______'),
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    // `sequence` orders records that share an instant. AUTOINCREMENT never
    // reuses a value, so a restored record can take its old one back.
    `CREATE TABLE measurements (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
      heightCm REAL NOT NULL CHECK (heightCm BETWEEN 30 AND 250),
      measuredAt INTEGER NOT NULL,
      source TEXT NOT NULL CHECK (source IN ('device', 'manual')),
      deviceId TEXT,
      rawDistanceCm REAL,
      editedAt INTEGER
    )`,
    `CREATE INDEX measurementsByProfileAndTime
      ON measurements (profileId, measuredAt, sequence, heightCm)`,
    `CREATE TABLE devices (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL,
      mountHeightCm REAL NOT NULL CHECK (mountHeightCm BETWEEN 150 AND 250),
      calibratedAt INTEGER,
      lastConnectedAt INTEGER,
      firmware TEXT
    )`,
    `CREATE TABLE reminders (
      id TEXT NOT NULL PRIMARY KEY,
      time TEXT NOT NULL
        CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24'),
      weekdays TEXT NOT NULL CHECK (weekdays LIKE '[_%]'),
      profileId TEXT REFERENCES profiles (id) ON DELETE SET NULL,
      enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
      scheduledIds TEXT NOT NULL DEFAULT '[]'
    )`,
    'CREATE INDEX remindersByProfile ON reminders (profileId)',
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      unit TEXT NOT NULL DEFAULT 'cm' CHECK (unit IN ('cm', 'ftin')),
      language TEXT NOT NULL DEFAULT 'system',
      onboardingDone INTEGER NOT NULL DEFAULT 0,
      lastExportAt INTEGER
    )`,
    'INSERT INTO settings (id) VALUES (1)',
  ],
];
