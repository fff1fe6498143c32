"""Reads facts from the fields and text of a job advert."""
