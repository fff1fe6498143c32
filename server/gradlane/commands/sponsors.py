from datetime import datetime

import click
from flask.cli import AppGroup

from gradlane.clients.sponsor_register import RegisterError
from gradlane.commands.garbage_collection import pause_garbage_collection
from gradlane.services.sponsor_import import ShrunkenRegisterError, import_register

sponsors_group = AppGroup("sponsors", help="Manage the register of licensed sponsors.")


@sponsors_group.command("import")
@click.argument("source", metavar="[FILE_OR_URL]", required=False)
@click.option("--force", is_flag=True, help="Accept a file that is much shorter than the loaded register.")
@click.option(
    "--published-on",
    type=click.DateTime(["%Y-%m-%d"]),
    help="The edition's date. Defaults to the publication's, the one in the file name, or today.",
)
@pause_garbage_collection()
def import_sponsors(source: str | None, force: bool, published_on: datetime | None) -> None:
    """Replace the register with a CSV file, or with the current published file."""
    try:
        result = import_register(
            source, published_on=published_on.date() if published_on else None, force=force
        )
    except RegisterError as error:
        hint = " Use --force to import it anyway." if isinstance(error, ShrunkenRegisterError) else ""
        raise click.ClickException(f"Import refused: {error}. The register is unchanged.{hint}") from error
    for row_error in result.row_errors:
        click.echo(f"Skipped {row_error}", err=True)
    register = result.register
    click.echo(
        f"Imported {register.organisation_count:,} organisations from {register.row_count:,} rows "
        f"(register of {register.published_on})."
    )
