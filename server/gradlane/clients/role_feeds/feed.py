from dataclasses import dataclass, field

from gradlane.analysis.adverts.posting import RawPosting


class FeedError(Exception):
    """The feed as a whole is unreadable, so nothing may be concluded from it. The message names the cause."""


@dataclass(frozen=True)
class SkippedRecord:
    position: str
    reason: str


@dataclass
class Feed:
    postings: list[RawPosting] = field(default_factory=list)
    skipped_records: list[SkippedRecord] = field(default_factory=list)
    # False when a page could not be read: a role that is absent may then still be open.
    is_complete: bool = True

    @property
    def record_count(self) -> int:
        return len(self.postings) + len(self.skipped_records)

    def extend(self, other: "Feed") -> None:
        self.postings += other.postings
        self.skipped_records += other.skipped_records
        self.is_complete &= other.is_complete
