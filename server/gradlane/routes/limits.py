"""Limits on the size and rate of requests."""

import hashlib
from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import request
from flask_limiter.util import get_remote_address

from gradlane.authentication import get_current_user

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def limit_body_size(
    max_bytes: int,
) -> Callable[[Callable[Parameters, ResultT]], Callable[Parameters, ResultT]]:
    """Replace the default body limit of one route. It must be above the route's `input` decorators."""

    def decorate(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
        @wraps(view)
        def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
            request.max_content_length = max_bytes
            return view(*args, **kwargs)

        return call_view

    return decorate


def get_user_key() -> str:
    return str(get_current_user().id)


def get_email_key() -> str:
    """Return a digest of the body's `email`, so that addresses are not stored in Redis."""
    body = request.get_json(force=True, silent=True)
    email = str(body.get("email")) if isinstance(body, dict) else ""
    return hashlib.sha256(email.strip().lower().encode(errors="replace")).hexdigest()


def get_address_and_email_key() -> str:
    return f"{get_remote_address()}:{get_email_key()}"
