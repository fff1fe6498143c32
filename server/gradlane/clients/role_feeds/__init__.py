"""Reads published job feeds into RawPosting records."""
