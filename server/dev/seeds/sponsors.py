"""A register of fictional sponsors."""

from dataclasses import replace
from pathlib import Path

from gradlane.clients.sponsor_register import parse_register
from gradlane.clock import get_now
from gradlane.services.sponsor_import import replace_register
from gradlane.services.sponsor_register import find_register

SAMPLE_PATH = Path(__file__).with_name("sponsors.csv")


def seed_sponsors() -> None:
    if find_register() is None:
        # With a row count of 0, no real import is refused for being shorter than the sample.
        replace_register(replace(parse_register(SAMPLE_PATH.read_bytes()), row_count=0), get_now().date())
