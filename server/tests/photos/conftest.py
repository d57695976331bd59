import pytest

from tests.support.logs import build_log


@pytest.fixture
async def log(member, stand):
    return await member.apply_operation("log.save", build_log(stand))


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def list_stored_files(media_directory):
    return lambda: sorted(media_directory.rglob("*.jpg"))
