import re

import pytest

from tests.authorization.operation_cases import OPERATION_CASES, OperationCase
from tests.authorization.policies import ALLOWED, CALLERS
from tests.authorization.route_cases import ROUTE_CASES, parametrize_cases
from tests.support.actors import generate_id
from tests.support.clubs import delete_club
from tests.support.openapi import OPERATION_TYPES, ROUTES

ALL_CASES = [*ROUTE_CASES, *OPERATION_CASES]
MEMBER_ROUTE_CASES = [case for case in ROUTE_CASES if case.policy["non_member"] == 404]
RECORD_ROUTE_CASES = [case for case in ROUTE_CASES if re.search(r"\{clubId\}.*Id\}", case.route)]


@pytest.fixture
async def scenario_with_deleted_club(scenario):
    await delete_club(scenario.clients_by_caller["owner"])
    yield scenario
    await scenario.restore_rows()


def get_outcome(case, response):
    if not response.is_success:
        return response.status_code
    if isinstance(case, OperationCase):
        return response.json()["results"][0]["errorCode"] or ALLOWED
    return ALLOWED


def test_every_route_has_case():
    assert {case.name for case in ROUTE_CASES} == ROUTES, "update ROUTE_CASES"


def test_every_operation_type_has_case():
    assert {case.name for case in OPERATION_CASES} == OPERATION_TYPES, "update OPERATION_CASES"


@parametrize_cases(ALL_CASES)
async def test_outcome_for_each_caller_matches_policy(scenario, case):
    outcomes = {
        caller: get_outcome(case, await scenario.send_request(caller, case)) for caller in CALLERS
    }

    assert outcomes == case.policy


@parametrize_cases(MEMBER_ROUTE_CASES)
async def test_non_member_cannot_distinguish_existing_id_from_missing_id(scenario, case):
    missing_ids = {name: generate_id() for name in scenario.placeholders if name.endswith("Id")}

    existing_id_response = await scenario.send_request("non_member", case)
    missing_id_response = await scenario.send_request("non_member", case, **missing_ids)

    assert existing_id_response.json() == missing_id_response.json()


@parametrize_cases([*RECORD_ROUTE_CASES, *OPERATION_CASES])
async def test_record_is_not_found_through_another_club(scenario, case):
    other_club_id = scenario.clients_by_caller["non_member"].club_id

    response = await scenario.send_request("non_member", case, clubId=other_club_id)

    assert get_outcome(case, response) in (404, "not_found")


@parametrize_cases(MEMBER_ROUTE_CASES)
async def test_deleted_club_is_not_found_by_its_owner(scenario_with_deleted_club, case):
    response = await scenario_with_deleted_club.send_request("owner", case)

    assert response.status_code == 404
