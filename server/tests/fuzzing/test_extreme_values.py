"""Replaces each value of each valid request with the extreme values of its type."""

import json
import re
from urllib.parse import quote, urlencode

from tests.authorization.operation_cases import ADMINS_ONLY, OPERATION_CASES, OperationCase
from tests.authorization.policies import ADMINS, MEMBERS, SIGNED_IN
from tests.authorization.route_cases import ROUTE_CASES, RouteCase, parametrize_cases
from tests.authorization.scenario import FREE_STAND, STAND, fill_placeholders
from tests.fuzzing.schema import (
    has_changed_rows,
    list_path_parameter_names,
    validate_response,
    validate_stored_rows,
)
from tests.support.actors import generate_id
from tests.support.builders import build_check_in, build_stand
from tests.support.logs import build_harvest, build_log, build_sighting

EXTREME_NUMBERS = [float("nan"), float("inf"), -1e308, 5e-324, 2**31, 2**63, 10**400]
EXTREME_TEXTS = ["a\x00b", "a\ud800b"]
EXTREME_DATES = ["0001-01-01", "1970-01-01", "2200-01-01", "9999-12-31"]
EXTREME_INSTANTS = [
    "0001-01-01T00:00:00+23:59",
    "1970-01-01T00:00:00+23:59",
    "2200-01-01T23:59:59.999999-23:59",
    "9999-12-31T23:59:59-23:59",
    1e308,
]

INSTANT = "2026-11-14T15:00:00Z"
# These add the optional values that the authorization cases omit.
OPTIONAL_VALUE_CASES = [
    RouteCase("GET /changes", MEMBERS, params={"clubId": "{clubId}", "since": 1, "logsSince": 1}),
    RouteCase("GET /me/notifications", SIGNED_IN, params={"before": 1, "limit": 1}),
    RouteCase("POST /me/notifications/read", SIGNED_IN, json={"ids": [1]}),
    RouteCase("GET /photos/{photoId}", MEMBERS, params={"size": "full"}),
    RouteCase("GET /clubs/{clubId}/exports/hunts.csv", ADMINS, params={"season": 2026}),
    RouteCase("PATCH /clubs/{clubId}", ADMINS, json={"seasonStart": "09-01", "timezone": "UTC"}),
    OperationCase("stand.save", ADMINS_ONLY, build_stand(notes="Gate", preferredWindSectors=["N"])),
    OperationCase(
        "checkIn.start",
        MEMBERS,
        build_check_in(FREE_STAND, lat=38, lng=-79, expectedCheckOutAt=INSTANT),
    ),
    OperationCase(
        "log.save",
        MEMBERS,
        build_log(
            STAND,
            notes="Frost",
            sightings=[build_sighting(time="07:00", note="Creek")],
            harvests=[build_harvest(points=8, weightKg=70)],
            weather={"tempC": 4, "symbol": "fog", "sourceTime": INSTANT, "attribution": "Source"},
        ),
    ),
]


def list_extreme_values(value):
    if not isinstance(value, str):
        return EXTREME_NUMBERS
    if re.match(r"\d{4}-\d\d-\d\d", value):
        return EXTREME_TEXTS + (EXTREME_INSTANTS if "T" in value else EXTREME_DATES)
    return EXTREME_TEXTS


def generate_variants(value):
    """Yield copies of `value` in which one leaf is extreme."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in generate_variants(item))
    elif isinstance(value, list):
        for item in value[:1]:
            yield from ([variant, *value[1:]] for variant in generate_variants(item))
    else:
        yield from list_extreme_values(value)


def build_valid_inputs(case, placeholders):
    inputs = {name: value for name, value in case.options.items() if name != "files"}
    path_values = {name: placeholders[name] for name in list_path_parameter_names(case.route)}
    return fill_placeholders(inputs, placeholders) | {
        "path": {name: int(text) if text.isdigit() else text for name, text in path_values.items()}
    }


async def send_inputs(client, case, inputs):
    """Encode `inputs` here, because httpx refuses NaN and lone surrogates."""

    def encode_value(value):
        return str(value).encode(errors="surrogatepass")

    method, path = case.route.split()
    path = path.format_map({key: quote(encode_value(item)) for key, item in inputs["path"].items()})
    url = f"{path}?{urlencode(inputs.get('params', {}), errors='surrogatepass')}"
    if "json" not in inputs:
        data = {key: encode_value(item) for key, item in inputs.get("data", {}).items()}
        return await client.request(method, url, data=data, files=case.options.get("files"))

    content = json.dumps(inputs["json"])
    if isinstance(case, OperationCase):
        # A repeated operation id would get the stored result.
        content = content.replace(case.operation_id, generate_id())
    headers = {"Content-Type": "application/json"}
    return await client.request(method, url, content=content, headers=headers)


def has_inputs(case):
    return "{" in case.route or case.options


@parametrize_cases([*filter(has_inputs, ROUTE_CASES), *OPERATION_CASES, *OPTIONAL_VALUE_CASES])
async def test_extreme_values_get_documented_responses(scenario, case):
    for inputs in generate_variants(build_valid_inputs(case, scenario.placeholders)):
        response = await send_inputs(scenario.get_allowed_client(case), case, inputs)

        await validate_response(case.route, response)
        if has_changed_rows(case.route, response):
            await validate_stored_rows(scenario)
