import pytest

from tests.support.builders import build_ring
from tests.support.responses import get_error

SQUARE = build_ring((0, 0), (0, 1), (1, 1), (1, 0))


async def put_boundary(actor, ring):
    return await actor.put(f"{actor.club_path}/boundary", json={"ring": ring})


async def test_saved_boundary_reaches_members(admin, member):
    await put_boundary(admin, SQUARE)

    assert (await member.pull_changes())["boundary"]["ring"] == SQUARE


async def test_second_save_replaces_boundary(owner):
    await put_boundary(owner, SQUARE)

    await put_boundary(owner, SQUARE[:3])

    assert (await owner.pull_changes())["boundary"]["ring"] == SQUARE[:3]


async def test_repeated_and_closing_vertices_are_removed(owner):
    response = await put_boundary(owner, build_ring((0, 0), (0, 1), (0, 1), (1, 1), (1, 0), (0, 0)))

    assert response.json()["ring"] == SQUARE


@pytest.mark.parametrize(
    ("vertices", "expected_code"),
    [
        ([(0, 0), (0, 1), (0, 0)], "ring_too_few_vertices"),
        ([(37.1, -78.1), (37.2, -78.2), (37.3, -78.3)], "ring_zero_area"),
        ([(0, 0), (1, 1), (0, 1), (1, 0)], "ring_self_intersection"),
        ([(0, index / 100) for index in range(2001)], "invalid_input"),
    ],
)
async def test_invalid_ring_is_refused(owner, vertices, expected_code):
    response = await put_boundary(owner, build_ring(*vertices))

    assert get_error(response) == (422, expected_code)
