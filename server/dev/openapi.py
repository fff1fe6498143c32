"""Writes openapi.json from the routes. With --check, fails when the file is out of date."""

import json
from pathlib import Path

import click

from dev.app import build_dev_dependencies
from dev.settings import DevSettings
from gradlane.app import create_app
from gradlane.openapi import build_openapi_document

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


@click.command(help=__doc__)
@click.option("--check", is_flag=True)
def write_openapi_document(check: bool) -> None:
    settings = DevSettings()
    document = build_openapi_document(create_app(settings, build_dev_dependencies(settings)))
    text = json.dumps(document, indent=2, sort_keys=True) + "\n"
    if not check:
        OPENAPI_PATH.write_text(text)
    elif OPENAPI_PATH.read_text() != text:
        raise click.ClickException("server/openapi.json is out of date. Run: npm run generate:api")


if __name__ == "__main__":
    write_openapi_document()
