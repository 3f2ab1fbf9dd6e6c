package session

// ReadSessions runs one group of session reads, which requests cannot arrange deterministically.
var ReadSessions = (*Authenticator).readSessions
