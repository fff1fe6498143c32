import click
from flask.cli import AppGroup

from gradlane.clients.role_feeds.feed import FeedError
from gradlane.commands.garbage_collection import pause_garbage_collection
from gradlane.services import role_import

roles_group = AppGroup("roles", help="Import and remove feeds of roles.")


@roles_group.command("import")
@click.argument("source", metavar="FILE_OR_URL")
@pause_garbage_collection()
def import_roles(source: str) -> None:
    """Import JobPosting pages, a sitemap, a JSON list, <source><job> XML or CSV.

    Roles that an earlier import of the same FILE_OR_URL listed, and this one does not, are withdrawn.
    """
    try:
        report = role_import.import_roles(source)
    except FeedError as error:
        raise click.ClickException(f"{error}. No role was changed.") from error
    for record in report.skipped_records:
        click.echo(f"Skipped {record.position}: {record.reason}", err=True)
    click.echo(report.format_summary())


@roles_group.command("feeds")
def list_feeds() -> None:
    """List the imported feeds, each with its number of roles."""
    for source, role_count in role_import.count_roles_by_source().items():
        click.echo(f"{role_count}\t{source}")


@roles_group.command("remove")
@click.argument("source", metavar="FILE_OR_URL")
def remove_feed(source: str) -> None:
    """Withdraw the roles that only this feed lists."""
    click.echo(f"Withdrawn: {role_import.remove_feed(source)}.")
