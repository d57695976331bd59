"""Runs the benchmarks' case for every route and operation on two clubs of different sizes."""

from random import Random

import aiohttp
import pytest

from benchmarks.routes.cases import (
    ROUTE_CASES,
    create_initial_records,
    get_route,
    list_missing_cases,
)
from benchmarks.routes.scenario import Scenario, prepare_request
from benchmarks.worker import START_TIME
from dev.adapters import FakeAdapters
from dev.datasets.club import create_dataset
from dev.datasets.sizes import DatasetSize
from dev.fakes.clock import FakeClock
from dev.imagery.source import DemoTileSource
from tests.support.database import record_statements
from tests.support.http_server import serve_app

SMALL_SIZE = DatasetSize(member_count=5, stand_count=5, log_count=100)
LARGE_SIZE = DatasetSize(member_count=20, stand_count=20, log_count=800)


@pytest.fixture
def adapters():
    return FakeAdapters(clock=FakeClock(START_TIME), tile_source=DemoTileSource())


@pytest.fixture
async def client(app):
    async with serve_app(app) as url, aiohttp.ClientSession(url) as client:
        yield client


async def count_statements_by_case(engine, context, client, size):
    settings, session_factory = context.settings, context.session_factory
    async with session_factory.begin() as session:
        dataset = await create_dataset(session, Random(1), size, START_TIME, settings.media_url)
    scenario = Scenario(client, dataset, settings, session_factory)
    await create_initial_records(scenario)

    counts_by_case = {}
    for case_name, case in ROUTE_CASES.items():
        async with prepare_request(scenario, case) as request:
            with record_statements(engine) as statements:
                await scenario.send_request(get_route(case_name), request)
        counts_by_case[case_name] = len(statements)
    return counts_by_case


def test_every_route_and_operation_has_benchmark_case():
    assert list_missing_cases() == [], "update benchmarks/routes"


async def test_statement_counts_are_independent_of_row_count(engine, context, client):
    expected_counts = await count_statements_by_case(engine, context, client, SMALL_SIZE)

    counts = await count_statements_by_case(engine, context, client, LARGE_SIZE)

    assert counts == expected_counts
    assert counts["GET /health"] == 1


async def test_statement_count_of_club_list_is_independent_of_club_count(engine, owner):
    with record_statements(engine) as initial_statements:
        (await owner.get("/clubs")).raise_for_status()
    await owner.create_club("North Farm")

    with record_statements(engine) as statements:
        (await owner.get("/clubs")).raise_for_status()

    assert len(statements) == len(initial_statements)
