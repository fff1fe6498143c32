"""Sample data. Each function runs at every start, in an application context, and must be idempotent."""

from collections.abc import Callable

from dev.seeds.accounts import seed_accounts
from dev.seeds.roles import seed_roles
from dev.seeds.sponsors import seed_sponsors

SEED_FUNCTIONS: list[Callable[[], None]] = [
    seed_accounts,
    seed_roles,
    seed_sponsors,
]
