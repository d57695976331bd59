"""Checks responses against openapi.json."""

import re

import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_openapi import OPENAPI_PATH

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
# Every request is signed in. The authorization tests cover the other callers.
SCHEMA.config.generation.update(with_security_parameters=False)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def get_operation(route):
    method, path = route.split()
    return SCHEMA[path][method]


def list_path_parameter_names(route):
    return re.findall(r"\{(\w+)\}", route)


async def validate_response(route, response):
    await response.request.aread()
    # The case only labels a failure, so its path needs no real values.
    path_parameters = {name: name for name in list_path_parameter_names(route)}
    case = get_operation(route).Case(path_parameters=path_parameters)
    case.validate_response(response, checks=CHECKS)


def has_changed_rows(route, response):
    if route.startswith("GET ") or response.status_code >= 300:
        return False
    return route != "POST /sync" or any(
        result["errorCode"] != "invalid_operation" for result in response.json()["results"]
    )


async def validate_stored_rows(scenario):
    """Check that devices can still pull the club after a write, then undo the write."""
    parameters = {"clubId": scenario.placeholders["clubId"], "since": 1}
    response = await scenario.clients_by_caller["admin"].get("/changes", params=parameters)
    await scenario.restore_rows()
    await validate_response("GET /changes", response)
