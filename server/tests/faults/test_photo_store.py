from contextlib import contextmanager
from threading import Event

from fsspec.implementations.local import LocalFileSystem

from standboard.photos.jobs import delete_unreferenced_files
from standboard.scheduler import run_job
from tests.support.logs import post_photo, pull_only_log, upload_photo
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.responses import get_error


@contextmanager
def break_store(media_directory):
    """Replace the directory with a file, because permissions do not restrict root."""
    moved_directory = media_directory.rename(media_directory.with_name("moved"))
    media_directory.touch()
    yield
    media_directory.unlink()
    moved_directory.rename(media_directory)


async def test_failed_upload_adds_no_photo_to_log(member, log, media_directory):
    photo = await upload_photo(member, log)

    with break_store(media_directory):
        response = await post_photo(member, log)

    assert get_error(response) == (503, "storage_unavailable")
    assert (await pull_only_log(member))["photos"] == [photo]


async def test_download_fails_during_outage_and_resumes(member, log, media_directory):
    path = f"/photos/{(await upload_photo(member, log))['id']}"

    with break_store(media_directory):
        outage_response = await member.get(path)

    assert get_error(outage_response) == (503, "storage_unavailable")
    assert (await member.get(path)).status_code == 200


async def test_photo_deleted_during_outage_loses_its_files_afterwards(
    context, member, log, media_directory
):
    photo = await upload_photo(member, log)
    with break_store(media_directory):
        await member.apply_operation("photo.delete", photo)
        await run_job(delete_unreferenced_files, context)

    await run_job(delete_unreferenced_files, context)

    assert list(media_directory.rglob("*.jpg")) == []


async def test_unresponsive_store_times_out(member, log, monkeypatch):
    may_respond = Event()
    monkeypatch.setattr("standboard.photos.storage.TRANSFER_TIMEOUT_SECONDS", 0.05)
    monkeypatch.setattr(LocalFileSystem, "pipe_file", lambda *_: may_respond.wait(TIMEOUT_SECONDS))

    response = await post_photo(member, log)
    may_respond.set()

    assert get_error(response) == (503, "storage_unavailable")
