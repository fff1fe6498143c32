"""The Flask CLI commands that `create_app` registers."""

from click import Command

COMMANDS: list[Command] = []
