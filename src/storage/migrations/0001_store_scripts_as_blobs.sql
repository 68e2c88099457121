-- The tables are unchanged. The version keeps a release that reads only Base64 from opening the file.
PRAGMA user_version = 2;
