"""Checks and rewrites that CV scoring and the profile optimiser share."""
