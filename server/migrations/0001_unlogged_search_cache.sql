-- Keeps searched cells out of the write-ahead log, and so out of replicas and WAL archives.
ALTER TABLE "launch_search_cache" SET UNLOGGED;
