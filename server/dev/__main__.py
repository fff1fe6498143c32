"""`python -m dev` runs the development server."""

from dev.database import create_database_if_missing
from dev.server import DevServer
from dev.settings import DevSettings

if __name__ == "__main__":
    settings = DevSettings()
    # Runs before gunicorn starts, so that an unreachable PostgreSQL is reported in one line.
    create_database_if_missing(settings.database_url)
    DevServer(settings).run()
