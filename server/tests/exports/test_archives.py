import json

import pytest

from standboard.exports.zip_stream import stream_zip
from tests.support.builders import START_TIME, build_booking, build_check_in
from tests.support.clubs import remove_member
from tests.support.database import record_statements
from tests.support.exports import download_export, extract_zip, get_column, parse_csv
from tests.support.logs import build_log, upload_photo
from tests.support.stands import archive_stand

OWN_RECORDS_PATH = "/me/exports/records.zip"


async def create_activity(actor, stand):
    """Create a check-in with its booking, and a log with a photo. Return the photo."""
    await actor.apply_operation("checkIn.start", build_check_in(stand, lat=37.9, lng=-78.9))
    log = await actor.apply_operation("log.save", build_log(stand))
    return await upload_photo(actor, log) | {"logId": log["id"]}


@pytest.fixture
async def photo(member, stand):
    return await create_activity(member, stand)


async def download_club_files(actor):
    return extract_zip(await download_export(actor, "club.zip"))


async def test_club_archive_has_every_table_and_map_file(owner):
    assert sorted(await download_club_files(owner)) == [
        "bookings.csv",
        "check-ins.csv",
        "club.json",
        "harvests.csv",
        "hunts.csv",
        "members.csv",
        "photos.csv",
        "sightings.csv",
        "stands.csv",
        "stands.gpx",
        "stands.kml",
    ]


async def test_club_archive_links_each_photo_to_its_hunt(owner, photo):
    files = await download_club_files(owner)

    (row,) = parse_csv(files["photos.csv"])
    assert row["Hunt ID"] == photo["logId"]
    assert files[row["File"]] == (await owner.get(f"/photos/{photo['id']}")).content


async def test_club_archive_skips_photo_without_file(owner, photo, media_directory):
    next(media_directory.rglob("*-full.jpg")).unlink()

    assert parse_csv((await download_club_files(owner))["photos.csv"]) == []


async def test_club_archive_includes_past_season_of_archived_stand(owner, stand):
    await owner.apply_operation("log.save", build_log(stand, date="2019-11-02"))
    await archive_stand(owner, stand)

    files = await download_club_files(owner)

    assert get_column(parse_csv(files["hunts.csv"]), "Date") == ["2019-11-02"]


async def test_club_archive_marks_archived_stand(owner, stand):
    await archive_stand(owner, stand)

    files = await download_club_files(owner)

    assert get_column(parse_csv(files["stands.csv"]), "Archived") == ["yes"]


async def test_booking_times_are_in_club_time(owner, stand):
    await owner.apply_operation("booking.create", build_booking(stand, companions=["Jo", "Al"]))

    (row,) = parse_csv((await download_club_files(owner))["bookings.csv"])

    assert (row["Booked"], row["Companions"]) == ("2026-11-14 05:00:00", "Jo, Al")


async def test_club_archive_has_no_email_address(owner, member, photo):
    files = await download_club_files(owner)

    assert get_column(parse_csv(files["members.csv"]), "Member") == ["Ray Miller", "Sam Hale"]
    assert not any(member.email.encode() in content for content in files.values())


async def test_own_records_exclude_other_members(owner, member, second_stand, photo):
    await create_activity(owner, second_stand)

    files = extract_zip(await member.get(OWN_RECORDS_PATH))

    for table_name in ("hunts", "bookings", "check-ins"):
        rows = parse_csv(files[f"1-creek-lease/{table_name}.csv"])
        assert get_column(rows, "Hunter") == ["Ray Miller"]
    assert [path for path in files if path.endswith(".jpg")] == [
        f"1-creek-lease/photos/2026-11-13-{photo['id']}.jpg"
    ]


async def test_own_records_include_account(member):
    files = extract_zip(await member.get(OWN_RECORDS_PATH))

    assert json.loads(files["account.json"])["email"] == member.email


async def test_own_records_have_a_safe_directory_for_each_club(member):
    await member.create_club("../../Creek Lease")

    files = extract_zip(await member.get(OWN_RECORDS_PATH))

    assert [path for path in files if path.endswith("hunts.csv")] == [
        "1-creek-lease/hunts.csv",
        "2-creek-lease/hunts.csv",
    ]


async def test_own_records_exclude_former_club(owner, member, stand):
    await member.apply_operation("log.save", build_log(stand))
    await remove_member(owner, member)

    assert list(extract_zip(await member.get(OWN_RECORDS_PATH))) == ["account.json"]


async def test_entry_is_sent_before_next_entry_is_read():
    read_paths = []

    async def generate_entries():
        for path in ("a.jpg", "b.jpg"):
            read_paths.append(path)
            yield path, b"photo content"

    first_chunk = await anext(stream_zip(generate_entries(), START_TIME))

    assert b"photo content" in first_chunk
    assert read_paths == ["a.jpg"]


async def test_query_count_is_independent_of_club_and_row_counts(engine, member, stand):
    with record_statements(engine) as initial_statements:
        await member.get(OWN_RECORDS_PATH)
    await create_activity(member, stand)
    await member.create_club("North Farm")

    with record_statements(engine) as statements:
        await member.get(OWN_RECORDS_PATH)

    assert len(statements) == len(initial_statements)
