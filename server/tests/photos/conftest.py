import pytest


@pytest.fixture
def list_stored_files(media_directory):
    return lambda: sorted(media_directory.rglob("*.jpg"))
