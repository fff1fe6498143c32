"""Loads the YAML files in this package and validates them against a type."""

from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import BaseModel, ConfigDict, TypeAdapter

CONTENT_DIRECTORY = Path(__file__).parent

ContentT = TypeVar("ContentT")


class ContentModel(BaseModel):
    """Base class for content records. An unknown key is a validation error."""

    model_config = ConfigDict(frozen=True, extra="forbid")


def load_content(relative_path: str, content_type: type[ContentT]) -> ContentT:
    """Parse and validate `relative_path`. Callers cache the result with `functools.cache`."""
    document = yaml.load((CONTENT_DIRECTORY / relative_path).read_bytes(), Loader=yaml.CSafeLoader)
    return TypeAdapter(content_type).validate_python(document)


def load_content_directory(relative_directory: str, content_type: type[ContentT]) -> list[ContentT]:
    """Load each YAML file of the directory, in the order of their names."""
    paths = sorted((CONTENT_DIRECTORY / relative_directory).glob("*.yaml"))
    return [load_content(f"{relative_directory}/{path.name}", content_type) for path in paths]
