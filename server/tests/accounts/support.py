from urllib.parse import parse_qs, urlsplit

from tests.factories import PASSWORD

EMAIL = "asha@example.com"


def sign_up(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def get_link_token(email):
    return parse_qs(urlsplit(email.link).query)["token"][0]
