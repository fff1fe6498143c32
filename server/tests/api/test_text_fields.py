"""Puts hard text in each string of each operation in turn."""

from urllib.parse import urlencode

import pytest

from tests.api.support import (
    JSON_BODIES,
    OPERATIONS,
    call_operation,
    create_path_parameters,
    list_body_fields,
    list_parameter_names,
)
from tests.cv.factories import upload_cv
from tests.sponsors.factories import build_rows, load_register

UNSTORABLE_TEXTS = {"NUL": "a\0b", "oversized": "a" * 500_000}
BODY_OPERATIONS = [name for name in OPERATIONS if list_body_fields(name)]
QUERY_OPERATIONS = [name for name in OPERATIONS if list_parameter_names(name, "query")]


def replace_field(document, path, value):
    """Return a copy of `document` with `value` at `path`."""
    if not path:
        return value
    key, *child_path = path
    if key == 0:
        return [replace_field(document[0] if document else {}, child_path, value)]
    return document | {key: replace_field(document.get(key), child_path, value)}


@pytest.mark.parametrize("operation_name", BODY_OPERATIONS)
def test_nul_or_oversized_body_field_returns_422(elite_client, operation_name):
    path_parameters = create_path_parameters(elite_client, operation_name)

    status_codes = {
        (path, label): call_operation(
            elite_client,
            operation_name,
            path_parameters,
            json=replace_field(JSON_BODIES[operation_name], path, text),
        ).status_code
        for path in list_body_fields(operation_name)
        for label, text in UNSTORABLE_TEXTS.items()
    }

    assert status_codes == dict.fromkeys(status_codes, 422)


@pytest.mark.parametrize("operation_name", QUERY_OPERATIONS)
def test_nul_or_oversized_query_parameter_returns_422(client, operation_name):
    load_register(build_rows("Acme Analytics Ltd"))

    status_codes = {
        (name, label): call_operation(
            client, operation_name, {}, query_string=urlencode({"name": "Acme", name: text})
        ).status_code
        for name in list_parameter_names(operation_name, "query")
        for label, text in UNSTORABLE_TEXTS.items()
    }

    assert status_codes == dict.fromkeys(status_codes, 422)


@pytest.mark.parametrize(("label", "expected_status_code"), [("NUL", 422), ("oversized", 413)])
def test_nul_or_oversized_job_description_is_refused(client, label, expected_status_code):
    response = upload_cv(client, jobDescription=UNSTORABLE_TEXTS[label] * 2)

    assert response.status_code == expected_status_code
