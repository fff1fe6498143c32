"""Sample data. Each function runs at every start, in an application context, and must be idempotent."""

from collections.abc import Callable

from dev.seeds.accounts import seed_accounts

SEED_FUNCTIONS: list[Callable[[], None]] = [
    seed_accounts,
]
