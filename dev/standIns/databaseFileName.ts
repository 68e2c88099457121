/** In the origin private file system. It is also the name of the lock that is held while it is written. */
export const DATABASE_FILE_NAME = 'library.db';
