"""What the register says about an employer's ability to sponsor a graduate hire."""

from enum import StrEnum

SKILLED_WORKER_ROUTE = "Skilled Worker"


class SponsorStanding(StrEnum):
    LICENSED = "licensed"
    # Holds the Skilled Worker route but may not sponsor new workers.
    B_RATED = "b_rated"
    # Absent from the register, or licensed for other routes only.
    NOT_FOUND = "not_found"
    # No register is loaded.
    UNKNOWN = "unknown"


class SponsorStatus(StrEnum):
    LICENSED = "licensed"
    NOT_FOUND = "not_found"
    UNKNOWN = "unknown"


def get_sponsor_status(standing: SponsorStanding) -> SponsorStatus:
    """A B-rated sponsor holds the route, so its status is licensed; responses add `is_b_rated`."""
    return SponsorStatus.LICENSED if standing is SponsorStanding.B_RATED else SponsorStatus(standing.value)
