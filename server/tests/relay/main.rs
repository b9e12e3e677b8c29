//! Integration tests: the relay over HTTP and WebSocket, on a real PostgreSQL.
