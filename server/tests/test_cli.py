import asyncio

import pytest

from dev.databases import replace_database_name
from standboard.cli import main
from tests.support.actors import generate_id
from tests.support.clubs import delete_club


@pytest.fixture
def run_cli(database_url, monkeypatch, capsys):
    """Return a function that runs the command and returns its standard output."""
    monkeypatch.setenv("DATABASE_URL", database_url)

    async def run_command(*arguments):
        # The command starts its own event loop, so it needs its own thread.
        await asyncio.to_thread(main, arguments)
        return capsys.readouterr().out

    return run_command


async def test_list_clubs_shows_only_clubs_of_owner(run_cli, owner, non_member):
    output = await run_cli("list-clubs", f" {owner.email.upper()}")

    assert output == f"{owner.club_id}  locked    Creek Lease\n"


async def test_list_clubs_fails_for_user_without_club(run_cli, member):
    with pytest.raises(SystemExit, match=f"owner_email={member.email} matches no club"):
        await run_cli("list-clubs", member.email)


async def test_unlock_club_reaches_incremental_pull(run_cli, owner):
    cursor = (await owner.pull_changes())["cursor"]

    output = await run_cli("unlock-club", owner.club_id)

    assert output == f"{owner.club_id}  unlocked  Creek Lease\n"
    assert (await owner.pull_changes(since=cursor))["club"]["unlocked"] is True


async def test_unlock_club_fails_for_unknown_id(run_cli):
    with pytest.raises(SystemExit, match="matches no club"):
        await run_cli("unlock-club", generate_id())


async def test_unlock_club_fails_for_deleted_club(run_cli, owner):
    await delete_club(owner)

    with pytest.raises(SystemExit, match=f"club_id={owner.club_id} matches no club"):
        await run_cli("unlock-club", owner.club_id)


async def test_replace_epochs_gives_each_club_a_new_epoch(run_cli, owner, non_member):
    previous_epochs = {(await actor.pull_changes())["epoch"] for actor in (owner, non_member)}

    output = await run_cli("replace-epochs")

    epochs = {(await actor.pull_changes())["epoch"] for actor in (owner, non_member)}
    assert output == "Replaced epochs: club_count=2\n"
    assert len(epochs - previous_epochs) == 2


async def test_missing_database_is_reported(run_cli, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", replace_database_name(database_url, generate_id()))

    with pytest.raises(SystemExit, match="Cannot use the database at DATABASE_URL"):
        await run_cli("replace-epochs")
