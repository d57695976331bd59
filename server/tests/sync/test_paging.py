import pytest

from tests.support.actors import build_operation
from tests.support.builders import build_check_in
from tests.support.logs import build_log, build_log_edit


@pytest.fixture(autouse=True)
def small_page_size(monkeypatch):
    monkeypatch.setattr("standboard.logs.changes.PAGE_SIZE", 2)


async def save_logs(actor, stand, batch_sizes):
    """Save logs in one request per batch, so that each batch shares one version."""
    logs = []
    for batch_size in batch_sizes:
        batch = [build_log(stand) for _ in range(batch_size)]
        await actor.post_operations([build_operation("log.save", log) for log in batch])
        logs += batch
    return logs


async def pull_remaining_pages(actor, first_page):
    pages = [first_page]
    while (page := pages[-1])["hasMore"]:
        pages.append(await actor.pull_changes(since=page["cursor"], logsSince=page["logsCursor"]))
    return pages[1:]


@pytest.mark.parametrize(
    ("batch_sizes", "expected_page_sizes"),
    [([1, 1, 1, 1, 1], [2, 2, 1]), ([1, 1], [2]), ([1, 3, 1], [4, 1]), ([5], [5])],
)
async def test_page_ends_on_version_boundary(owner, stand, batch_sizes, expected_page_sizes):
    logs = await save_logs(owner, stand, batch_sizes)

    first_page = await owner.pull_changes()
    pages = [first_page, *await pull_remaining_pages(owner, first_page)]

    assert [len(page["logs"]) for page in pages] == expected_page_sizes
    assert {row["id"] for page in pages for row in page["logs"]} == {log["id"] for log in logs}


async def test_only_first_page_has_rows_other_than_logs(owner, stand):
    await save_logs(owner, stand, [1, 1, 1])
    await owner.apply_operation("checkIn.start", build_check_in(stand))

    first_page = await owner.pull_changes()
    [second_page] = await pull_remaining_pages(owner, first_page)

    keys = ["members", "stands", "bookings", "checkIns"]
    assert [len(first_page[key]) for key in keys] == [1, 1, 1, 1]
    assert [len(second_page[key]) for key in keys] == [0, 0, 0, 0]


async def test_log_edited_between_pages_is_sent_again(owner, stand):
    logs = await save_logs(owner, stand, [1, 1, 1])
    first_page = await owner.pull_changes()
    await owner.apply_operation("log.save", build_log_edit(logs[0], notes="Edited"))

    [second_page] = await pull_remaining_pages(owner, first_page)

    notes_by_id = {row["id"]: row["notes"] for row in second_page["logs"]}
    assert notes_by_id == {logs[0]["id"]: "Edited", logs[2]["id"]: None}
