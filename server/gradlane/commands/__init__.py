"""The Flask CLI commands that `create_app` registers."""

from click import Command

from gradlane.commands.roles import roles_group
from gradlane.commands.sponsors import sponsors_group

COMMANDS: list[Command] = [
    roles_group,
    sponsors_group,
]
