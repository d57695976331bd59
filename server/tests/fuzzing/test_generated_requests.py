"""Sends Schemathesis's requests, mixed with the values of valid ones so that they reach records.

For a longer run, set FUZZ_EXAMPLE_COUNT and FUZZ_SEED.
"""

import asyncio
import os
from contextlib import suppress
from dataclasses import dataclass
from random import Random

import hypothesis
import pytest
from schemathesis import GenerationMode

from tests.authorization.operation_cases import OPERATION_CASES
from tests.authorization.route_cases import ROUTE_CASES, parametrize_cases
from tests.authorization.scenario import fill_placeholders
from tests.fuzzing.schema import CHECKS, get_operation, has_changed_rows, validate_stored_rows
from tests.support.http_server import serve_app

SEED = int(os.environ.get("FUZZ_SEED", 1))
# For each route, in each of the positive and negative modes.
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 3))
# A generated id matches no record, so it is kept less often than other generated values.
ID_PROBABILITY_FACTOR = 0.3
VALID_PAYLOADS_BY_TYPE = {case.name: case.payload for case in OPERATION_CASES}


@pytest.fixture(scope="module")
async def base_url(shared_app):
    async with serve_app(shared_app) as base_url:
        yield base_url


def generate_cases(route, mode):
    cases = []
    type_count = len(VALID_PAYLOADS_BY_TYPE) if route == "POST /sync" else 1

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT * type_count,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(get_operation(route).as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    # A route without constraints has no negative case.
    with suppress(hypothesis.errors.Unsatisfiable):
        collect_case()
    return cases


def build_valid_body(options):
    files = {name: content for name, (_, content, *_) in options.get("files", {}).items()}
    return options.get("json", {}) | options.get("data", {}) | files


@dataclass(frozen=True)
class ValueMixer:
    """Keeps each generated value with `probability`, and otherwise uses a valid request's."""

    placeholders: dict
    probability: float
    random: Random

    def mix_case(self, case, valid_case):
        options = fill_placeholders(valid_case.options, self.placeholders)
        case.path_parameters = self._mix_value(case.path_parameters, self.placeholders)
        case.query = self._mix_value(case.query, options.get("params", {}))
        if isinstance(case.body, dict):
            case.body = self._mix_value(case.body, build_valid_body(options))

    def _mix_value(self, generated, valid, name=""):
        if isinstance(generated, dict) and isinstance(valid, dict):
            return {
                key: self._mix_value(value, valid[key], key) if key in valid else value
                for key, value in generated.items()
            }
        if name == "operations" and isinstance(generated, list):
            return list(map(self._mix_operation, generated))
        factor = ID_PROBABILITY_FACTOR if name.endswith("Id") else 1
        return generated if self.random.random() < self.probability * factor else valid

    def _mix_operation(self, operation):
        match operation:
            case {"type": str(name), "payload": payload} if name in VALID_PAYLOADS_BY_TYPE:
                valid_payload = fill_placeholders(VALID_PAYLOADS_BY_TYPE[name], self.placeholders)
                return operation | {"payload": self._mix_value(payload, valid_payload)}
        return operation


@parametrize_cases(ROUTE_CASES)
async def test_generated_requests_get_documented_responses(scenario, base_url, case):
    headers = {"Authorization": f"Bearer {scenario.get_allowed_client(case).token}"}
    generated_cases = [item for mode in GenerationMode for item in generate_cases(case.route, mode)]
    random = Random(SEED)
    status_codes = []

    for index, generated_case in enumerate(generated_cases):
        mixer = ValueMixer(scenario.placeholders, index / len(generated_cases), random)
        mixer.mix_case(generated_case, case)
        response = await asyncio.to_thread(
            generated_case.call_and_validate, base_url, headers=headers, checks=CHECKS
        )
        status_codes.append(response.status_code)
        if has_changed_rows(case.route, response):
            await validate_stored_rows(scenario)

    assert min(status_codes) < 300, "no request reached the scenario's records"
