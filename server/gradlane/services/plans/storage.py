"""Loads today's plan. Every change to a plan starts with `lock_todays_plan`."""

from sqlalchemy import bindparam, select

from gradlane.extensions import db
from gradlane.models import Plan, PlanTask, User
from gradlane.schemas.events import EventType
from gradlane.services.events import publish_event
from gradlane.services.profiles import get_local_date
from gradlane.services.records import acquire_transaction_lock

SELECT_PLAN = (
    select(Plan)
    .where(Plan.user_id == bindparam("user_id"), Plan.date == bindparam("date"))
    .execution_options(populate_existing=True)
)


def find_todays_plan(user: User) -> Plan | None:
    parameters = {"user_id": user.id, "date": get_local_date(user)}
    return db.session.scalars(SELECT_PLAN, parameters).unique().one_or_none()


def lock_todays_plan(user: User) -> Plan | None:
    """Like `find_todays_plan`, but no other transaction creates or changes it until this one ends."""
    acquire_transaction_lock(f"plan:{user.id}")
    return find_todays_plan(user)


def mark_task(plan: Plan, task: PlanTask, done: bool) -> None:
    task.done = done
    plan.update_done_count()
    publish_event(plan.user_id, EventType.PLAN, plan.id)
