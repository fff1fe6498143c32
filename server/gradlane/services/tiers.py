"""What each subscription tier allows."""

from functools import cache

from gradlane.content.loader import ContentModel, load_content
from gradlane.models.billing import Tier
from gradlane.models.usage import UsageCounter


class TierDefinition(ContentModel):
    product_id: str | None
    limits: dict[UsageCounter, int | None]


@cache
def load_tiers() -> dict[Tier, TierDefinition]:
    return load_content("tiers.yaml", dict[Tier, TierDefinition])


def get_limits(tier: Tier) -> dict[UsageCounter, int | None]:
    return load_tiers()[tier].limits
