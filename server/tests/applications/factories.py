from datetime import timedelta
from uuid import uuid4

from gradlane.clock import get_now


def format_time(**offset):
    return (get_now() + timedelta(**offset)).isoformat()


def build_round(**fields):
    return {"id": str(uuid4()), "date": format_time(days=3), "type": "Video interview"} | fields


def build_application(**fields):
    return {
        "id": str(uuid4()),
        "company": "Acme Analytics",
        "title": "Graduate Data Analyst",
        "status": "saved",
        "notes": "",
        "rounds": [],
        "updatedAt": format_time(hours=-1),
        "changeId": str(uuid4()),
    } | fields


def edit_application(application, **fields):
    """Return a later edit of `application`, with its own change id."""
    return application | {"updatedAt": format_time(), "changeId": str(uuid4())} | fields


def put_applications(client, *items):
    return client.put("/applications", json={"items": list(items)})


def list_applications(client):
    return client.get("/applications").json["items"]
