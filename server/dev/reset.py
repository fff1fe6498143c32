"""`python -m dev.reset` drops the database at DATABASE_URL, so that the next start seeds a new one."""

from dev.database import drop_database
from dev.settings import DevSettings

if __name__ == "__main__":
    drop_database(DevSettings().database_url)
