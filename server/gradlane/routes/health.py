from apiflask import APIBlueprint
from sqlalchemy import select

from gradlane.extensions import db
from gradlane.schemas.health import HealthResponse

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Answer 200 when the database does, and 503 otherwise."""
    db.session.execute(select(1))
    return HealthResponse()
