PRAGMA user_version = 1;

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  bodyHtml TEXT NOT NULL,
  pageSize TEXT NOT NULL,
  margin TEXT NOT NULL,
  origin TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
);
INSERT INTO drafts VALUES ('letter', 'Tenant''s letter', '<h1>Dear 東京</h1><ol start="3"><li><p><strong>Rent</strong></p></li></ol>', 'Letter', 'narrow', 'dictated', 1799578286295);

CREATE TABLE signatures (
  id TEXT PRIMARY KEY,
  strokes TEXT NOT NULL,
  colour TEXT NOT NULL,
  pngPath TEXT NOT NULL,
  createdAt INTEGER NOT NULL
);
INSERT INTO signatures VALUES ('3a5a74c4-d518-4d6c-a54e-557eae80888b', '[[{"x":1,"y":2},{"x":3.5,"y":4}],[{"x":5,"y":6}]]', '#1D4ED8', 'signature-3a5a74c4-d518-4d6c-a54e-557eae80888b.png', 1799578286336);
