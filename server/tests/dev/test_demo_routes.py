from dataclasses import replace
from io import BytesIO

import pytest
from PIL import Image

from dev.app import create_dev_app
from tests.support.actors import create_anonymous_client


@pytest.fixture
async def client(context):
    app = create_dev_app(context.settings)
    app.state.context = replace(context, adapters=app.state.context.adapters)
    return create_anonymous_client(app)


async def test_demo_club_copies_share_no_user(client):
    first, second = [(await client.post("/dev/demo-clubs")).json() for _ in range(2)]

    client.headers["Authorization"] = f"Bearer {first['owner']['token']}"
    responses = [
        await client.get("/changes", params={"clubId": club["clubId"]}) for club in (first, second)
    ]
    assert [response.status_code for response in responses] == [200, 404]


async def test_generated_imagery_is_labelled(client, owner):
    [tileset] = (await client.get("/tilesets", headers=owner.headers)).json()

    assert tileset["attribution"] == "Demo imagery"


async def test_generated_imagery_is_served(client, owner):
    response = await client.get("/tiles/17/36795/50559", headers=owner.headers)

    assert Image.open(BytesIO(response.content)).size == (256, 256)
