"""A valid request for each operation of openapi.json, for the tests that visit every route."""

import json
from pathlib import Path

from tests.applications.factories import build_application, build_round, put_applications
from tests.aptitude.support import complete_test, start_test
from tests.cv.factories import upload_cv
from tests.factories import PASSWORD
from tests.interviews.support import (
    ANSWER,
    CUSTOM_QUESTIONS,
    answer_interview,
    complete_interview,
    start_interview,
)
from tests.roles.factories import create_role

SPECIFICATION = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in SPECIFICATION["paths"].items()
    for method, operation in operations.items()
}

REVIEW = {"headline": "Data analyst", "about": "I analyse data.", "experience": "Built reports in SQL."}
ANSWERS = {"answers": []}
JSON_BODIES = {
    "PATCH /cv/fixes/{fix_id}": {"done": True},
    "PATCH /plan/tasks/{task_id}": {"done": True},
    "POST /auth/change-password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
    "POST /auth/forgot-password": {"email": "asha@example.com"},
    "POST /auth/login": {"email": "asha@example.com", "password": PASSWORD},
    "POST /auth/reset-password": {"token": "token", "password": PASSWORD},
    "POST /auth/signup": {"email": "asha@example.com", "password": PASSWORD},
    "POST /auth/verify": {"token": "token"},
    "POST /billing/notifications": {"signedPayload": "payload"},
    "POST /billing/verify": {"receipt": "receipt"},
    "POST /interviews": {"kind": "mock", "mode": "text", "customQuestions": CUSTOM_QUESTIONS},
    "POST /interviews/{session_id}/turn": {"answer": ANSWER},
    "POST /interviews/{session_id}/turns/{turn_index}/retries": {"answer": ANSWER},
    "POST /reviews": REVIEW,
    "POST /tests": {"type": "numerical", "topic": None},
    "POST /tests/{test_id}/finish": ANSWERS,
    "PUT /applications": {
        "items": [build_application(roleId="role", url="https://example.com", rounds=[build_round()])]
    },
    "PUT /profile": {
        "targetRole": "Data Analyst",
        "visaRoute": "none",
        "dailyMinutes": 20,
        "timeZone": "Europe/London",
        "skills": ["SQL"],
    },
    "PUT /tests/{test_id}/answers": ANSWERS,
}


def create_application(client, **fields):
    return put_applications(client, build_application(rounds=[build_round()], **fields)).json["items"][0]


def create_review(client, **fields):
    return client.post("/reviews", json=REVIEW | fields).json


# By path parameter, and by path where an operation needs its record in another state.
RECORD_FACTORIES = {
    "fix_id": lambda client: upload_cv(client).json["sections"][2]["fixes"][0],
    "review_id": create_review,
    "role_id": lambda _client: {"id": create_role().id},
    "scan_id": lambda client: upload_cv(client).json,
    "session_id": start_interview,
    "task_id": lambda client: client.get("/plan").json["tasks"][0],
    "test_id": start_test,
    "turn_index": lambda _client: {"id": 0},
    ("session_id", "finish"): answer_interview,
    ("session_id", "retries"): complete_interview,
    ("test_id", "result"): complete_test,
}


def list_parameter_names(operation_name, location):
    parameters = OPERATIONS[operation_name].get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == location]


def create_path_parameters(client, operation_name):
    """Create the records that the operation's path names, owned by the user of `client`."""
    last_segment = operation_name.rpartition("/")[2]
    return {
        name: RECORD_FACTORIES.get((name, last_segment), RECORD_FACTORIES[name])(client)["id"]
        for name in list_parameter_names(operation_name, "path")
    }


def call_operation(client, operation_name, path_parameters, **options):
    method, path = operation_name.split()
    options = {"json": JSON_BODIES.get(operation_name)} | options
    return client.open(path.format(**path_parameters), method=method, **options)


def list_string_fields(schema, path=()):
    """Return the key path of each string in a JSON schema. The index of an array's item is 0."""
    if "$ref" in schema:
        schema = SPECIFICATION["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    children = [
        *((variant, path) for variant in schema.get("anyOf", [])),
        *((child, (*path, name)) for name, child in schema.get("properties", {}).items()),
        *([(schema["items"], (*path, 0))] if "items" in schema else []),
    ]
    own_paths = [path] if schema.get("type") == "string" else []
    return own_paths + [field for child in children for field in list_string_fields(*child)]


def list_body_fields(operation_name):
    content = OPERATIONS[operation_name].get("requestBody", {}).get("content", {})
    return list_string_fields(content.get("application/json", {}).get("schema", {}))
