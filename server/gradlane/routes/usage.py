from apiflask import APIBlueprint

from gradlane.authentication import get_current_user
from gradlane.schemas.usage import TierListResponse, TierResponse, UsageResponse
from gradlane.services import tiers, usage

blueprint = APIBlueprint("usage", __name__)


@blueprint.get("/usage")
@blueprint.output(UsageResponse)
def get_usage() -> UsageResponse:
    """Get this month's usage, its limits and when it resets."""
    user = get_current_user()
    return UsageResponse.model_validate(
        {
            "user_id": user.id,
            "tier": user.tier,
            "month": f"{usage.get_month_start():%Y-%m}",
            "resets_at": usage.get_reset_time(),
            "limits": tiers.get_limits(user.tier),
        }
        | {counter.value: used_count for counter, used_count in usage.get_used_counts(user).items()}
    )


@blueprint.get("/tiers")
@blueprint.output(TierListResponse)
def list_tiers() -> TierListResponse:
    """List the tiers, lowest first, with their limits and store products."""
    return TierListResponse(
        items=[
            TierResponse.model_validate({"tier": tier} | definition.model_dump())
            for tier, definition in tiers.load_tiers().items()
        ]
    )
