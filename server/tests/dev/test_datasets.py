from random import Random

import pytest

from dev.datasets.club import create_dataset
from dev.datasets.sizes import DatasetSize
from tests.support.actors import Actor
from tests.support.builders import START_TIME

SIZE = DatasetSize(member_count=5, stand_count=8, log_count=120)


@pytest.fixture
def create_dataset_member(app, context):
    async def create_member(seed):
        async with context.session_factory.begin() as session:
            dataset = await create_dataset(
                session, Random(seed), SIZE, START_TIME, context.settings.media_url
            )
        member = Actor(app, dataset.members[0])
        member.club_id = str(dataset.club_id)
        return member

    return create_member


async def summarize_logs(member):
    changes = await member.pull_changes()
    names_by_id = {stand["id"]: stand["name"] for stand in changes["stands"]}
    return sorted(
        (log["date"], names_by_id[log["standId"]], [item["count"] for item in log["sightings"]])
        for log in changes["logs"]
    )


async def test_dataset_has_requested_size(create_dataset_member):
    member = await create_dataset_member(seed=1)

    changes = await member.pull_changes()

    assert [len(changes[name]) for name in ("members", "stands", "logs")] == [5, 8, 120]


async def test_seed_determines_content(create_dataset_member):
    first, repeated, other = [
        await summarize_logs(await create_dataset_member(seed)) for seed in (1, 1, 2)
    ]

    assert first == repeated != other


async def test_every_photo_is_served(create_dataset_member):
    member = await create_dataset_member(seed=1)
    logs = (await member.pull_changes())["logs"]

    responses = [
        await member.get(f"/photos/{photo['id']}") for log in logs for photo in log["photos"]
    ]

    assert [response.status_code for response in responses] == [200] * 6
