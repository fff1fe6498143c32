"""The Flask CLI commands that `create_app` registers."""

from click import Command

from gradlane.commands.sponsors import sponsors_group

COMMANDS: list[Command] = [
    sponsors_group,
]
