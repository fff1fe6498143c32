from uuid import UUID

from apiflask import APIBlueprint

from gradlane.authentication import get_current_user
from gradlane.schemas.plans import PlanResponse, PlanTaskRequest
from gradlane.schemas.progress import ProgressResponse
from gradlane.services import progress
from gradlane.services.plans.daily_plan import get_todays_plan, set_task_done
from gradlane.services.plans.summary import summarize_plan

blueprint = APIBlueprint("plans", __name__)


@blueprint.get("/plan")
@blueprint.output(PlanResponse)
def get_plan() -> PlanResponse:
    """Get the plan for the user's local day, with the streak and the week."""
    user = get_current_user()
    return summarize_plan(user, get_todays_plan(user))


@blueprint.patch("/plan/tasks/<uuid:task_id>")
@blueprint.input(PlanTaskRequest, arg_name="body")
@blueprint.output(PlanResponse)
def update_task(task_id: UUID, body: PlanTaskRequest) -> PlanResponse:
    """Tick or untick one of today's tasks. A CV fix follows its task."""
    user = get_current_user()
    return summarize_plan(user, set_task_done(user, task_id, body.done))


@blueprint.get("/progress")
@blueprint.output(ProgressResponse)
def get_progress() -> ProgressResponse:
    """Get the history of CV scores, test accuracy and interview ratings, and applications by stage."""
    return progress.get_progress(get_current_user())
