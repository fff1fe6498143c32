import re
from uuid import uuid4

from gradlane.authentication import PUBLIC_ENDPOINTS


def list_operations(app):
    return [
        (method, rule)
        for rule in app.url_map.iter_rules()
        for method in sorted(rule.methods - {"HEAD", "OPTIONS"})
    ]


def fill_path_parameters(path):
    return re.sub(r"<[^>]+>", str(uuid4()), re.sub(r"<int[^>]+>", "1", path))


def test_every_route_outside_public_list_returns_401_without_token(app, anonymous_client):
    status_codes = {
        f"{method} {rule}": anonymous_client.open(fill_path_parameters(rule.rule), method=method).status_code
        for method, rule in list_operations(app)
        if rule.endpoint not in PUBLIC_ENDPOINTS
    }

    assert status_codes == dict.fromkeys(status_codes, 401)


def test_public_routes_are_exactly_the_expected_ones(app):
    public_operations = {
        f"{method} {rule}" for method, rule in list_operations(app) if rule.endpoint in PUBLIC_ENDPOINTS
    }

    assert public_operations == {
        "GET /health",
        "POST /auth/forgot-password",
        "POST /auth/login",
        "POST /auth/reset-password",
        "POST /auth/signup",
        "POST /auth/verify",
        "POST /billing/notifications",
    }
