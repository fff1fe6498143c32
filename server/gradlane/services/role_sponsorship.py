"""Keeps each role's stored sponsor standing in step with the register."""

from sqlalchemy import select, update

from gradlane.extensions import db
from gradlane.models import Role
from gradlane.services.role_storage import prepare_role_indexes
from gradlane.services.sponsor_check import select_sponsor_standing


def refresh_sponsor_standings() -> None:
    """Check each company once and write the roles whose standing changed. The caller commits."""
    companies = select(Role.company_key).distinct().subquery()
    standings = (
        select(companies.c.company_key, select_sponsor_standing(companies.c.company_key).label("standing"))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    db.session.execute(
        update(Role)
        .where(Role.company_key == standings.c.company_key, Role.sponsor_standing != standings.c.standing)
        .values(sponsor_standing=standings.c.standing)
        .execution_options(synchronize_session=False)
    )
    prepare_role_indexes()
