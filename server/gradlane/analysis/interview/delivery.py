"""Feedback on the duration and pace of a spoken answer."""

from dataclasses import dataclass
from enum import StrEnum, auto

# Conversational English runs at about 120 to 170 words a minute; the range allows for pauses to think.
MIN_STEADY_WORDS_PER_MINUTE = 110
MAX_STEADY_WORDS_PER_MINUTE = 180
# Recorded graduate interviews allow 60 to 90 s an answer; the range allows 30 s either side.
MIN_ADVISED_SECONDS = 30
MAX_ADVISED_SECONDS = 120


class Pace(StrEnum):
    SLOW = auto()
    STEADY = auto()
    FAST = auto()


PACE_ADVICE = {
    Pace.SLOW: "Your pace was slow. Decide on your example before you start, so that you pause less.",
    Pace.STEADY: "Your pace was easy to follow.",
    Pace.FAST: "Your pace was fast. Take a breath between points, so that each one lands.",
}


@dataclass(frozen=True)
class Delivery:
    duration_seconds: int
    words_per_minute: int
    pace: Pace
    advice: str


def assess_delivery(answer: str, duration_seconds: float) -> Delivery:
    words_per_minute = round(len(answer.split()) * 60 / duration_seconds)
    pace = classify_pace(words_per_minute)
    advice = f"{PACE_ADVICE[pace]} {describe_duration(duration_seconds)}"
    return Delivery(round(duration_seconds), words_per_minute, pace, advice)


def classify_pace(words_per_minute: int) -> Pace:
    if words_per_minute < MIN_STEADY_WORDS_PER_MINUTE:
        return Pace.SLOW
    return Pace.FAST if words_per_minute > MAX_STEADY_WORDS_PER_MINUTE else Pace.STEADY


def describe_duration(duration_seconds: float) -> str:
    if duration_seconds < MIN_ADVISED_SECONDS:
        return "The answer was brief: recorded interviews usually give you 60 to 90 seconds."
    if duration_seconds > MAX_ADVISED_SECONDS:
        return "The answer ran long: recorded interviews usually stop you after 60 to 90 seconds."
    return "The length was close to the 60 to 90 seconds that recorded interviews usually allow."
