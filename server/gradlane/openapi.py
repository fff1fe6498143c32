"""Post-processing of the OpenAPI document that APIFlask generates from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask

from gradlane.authentication import PUBLIC_ENDPOINTS
from gradlane.schemas.errors import ErrorResponse
from gradlane.schemas.events import LiveEvent

JsonObject = dict[str, Any]

COMPONENT_PATH = "#/components/schemas/"
# APIFlask names a nested model `Parent.Child`, once for each parent that uses it.
PARENT_PREFIX = re.compile(rf"(?<={COMPONENT_PATH})\w+\.")
# Types that the app needs although no route declares them as input or output.
STANDALONE_SCHEMAS = (ErrorResponse, LiveEvent)
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{COMPONENT_PATH}{ErrorResponse.__name__}"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        SECURITY_SCHEMES={"BearerToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        AUTO_OPERATION_ID=True,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )


def build_openapi_document(app: APIFlask) -> JsonObject:
    document: JsonObject = json.loads(PARENT_PREFIX.sub("", json.dumps(app.spec)))
    components = document["components"]
    components["schemas"] = merge_schemas(components["schemas"] | build_standalone_schemas())
    document["security"] = [{"BearerToken": []}]
    for path_item in document["paths"].values():
        for operation in path_item.values():
            complete_operation(operation)
    describe_audio_upload(document["paths"]["/interviews/{session_id}/turn"]["post"])
    return document


def build_standalone_schemas() -> JsonObject:
    schemas: JsonObject = {}
    for model in STANDALONE_SCHEMAS:
        schema = model.model_json_schema(ref_template=f"{COMPONENT_PATH}{{model}}")
        schemas |= schema.pop("$defs", {}) | {model.__name__: schema}
    return schemas


def merge_schemas(schemas: JsonObject) -> JsonObject:
    merged_schemas: JsonObject = {}
    for qualified_name, schema in schemas.items():
        name = qualified_name.rpartition(".")[2]
        if merged_schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different schemas have name={name!r}; rename one of the classes")
    return merged_schemas


def complete_operation(operation: JsonObject) -> None:
    operation["responses"]["default"] = ERROR_RESPONSE
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    # An automatic operationId is `<method>_<blueprint>_<view function>`.
    endpoint_id = operation["operationId"].partition("_")[2]
    if endpoint_id in {endpoint.replace(".", "_") for endpoint in PUBLIC_ENDPOINTS}:
        operation["security"] = []


def describe_audio_upload(operation: JsonObject) -> None:
    """APIFlask allows one body schema for a route, and this route takes JSON or a file."""
    content = operation["requestBody"]["content"]
    del content["application/x-www-form-urlencoded"]
    audio_schema = {"type": "string", "format": "binary", "description": "WAV, m4a or WebM, up to 3 minutes."}
    content["multipart/form-data"] = {
        "schema": {"type": "object", "properties": {"audio": audio_schema}, "required": ["audio"]}
    }
