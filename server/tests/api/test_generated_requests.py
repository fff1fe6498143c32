from contextvars import Context

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from tests.api.support import OPERATIONS, SPECIFICATION, create_path_parameters, list_parameter_names
from tests.roles.factories import create_role
from tests.sponsors.factories import build_rows, load_register

SCHEMA = schemathesis.openapi.from_dict(SPECIFICATION)
# A generated token would end the request at authentication.
SCHEMA.config.generation.update(with_security_parameters=False)
EXAMPLE_COUNT = 12
OPERATIONS_WITH_INPUT = [
    name
    for name, operation in OPERATIONS.items()
    if "requestBody" in operation or list_parameter_names(name, "query")
]


@pytest.mark.parametrize("mode", schemathesis.GenerationMode, ids=lambda mode: mode.value)
@pytest.mark.parametrize("operation_name", OPERATIONS_WITH_INPUT)
def test_generated_request_causes_no_server_error(app, elite_client, operation_name, mode):
    load_register(build_rows("Acme Analytics Ltd"))
    create_role()
    path_parameters = create_path_parameters(elite_client, operation_name)
    method, path = operation_name.split()

    @settings(
        derandomize=True,
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(SCHEMA[path][method].as_strategy(generation_mode=mode, path_parameters=path_parameters))
    def check_case(case):
        headers = {"Authorization": f"Bearer {elite_client.token}"}
        response = Context().run(case.call, app=app, headers=headers)
        assert response.status_code < 500

    check_case()
