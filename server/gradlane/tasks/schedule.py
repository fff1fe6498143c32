"""The periodic tasks that Celery beat sends, by task path. Workers import the modules named here."""

from datetime import timedelta

from celery.schedules import crontab

PERIODIC_TASKS: dict[str, crontab | timedelta] = {
    "gradlane.tasks.emails.dispatch_due_emails": timedelta(minutes=1),
    "gradlane.tasks.maintenance.delete_expired_records": crontab(hour=3, minute=0),
    "gradlane.tasks.roles.refresh_role_feeds": crontab(hour="*/6", minute=20),
    "gradlane.tasks.sponsors.refresh_register": crontab(hour=17, minute=0),
}
