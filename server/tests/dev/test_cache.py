from concurrent.futures import ThreadPoolExecutor

import pytest

from dev import cache
from dev.cache import ensure_generated_files


@pytest.fixture(autouse=True)
def use_empty_cache(tmp_path, monkeypatch):
    monkeypatch.setattr(cache, "CACHE_DIRECTORY", tmp_path / "cache")


def test_concurrent_callers_share_one_generation():
    output_directories = []

    def generate_files(output_directory):
        output_directories.append(output_directory)
        (output_directory / "result").write_text("complete")

    with ThreadPoolExecutor() as executor:
        directories = list(executor.map(ensure_generated_files, [generate_files] * 4))

    assert len(output_directories) == 1
    assert [(directory / "result").read_text() for directory in directories] == ["complete"] * 4


def test_failed_generation_leaves_no_file(tmp_path):
    def generate_files(output_directory):
        (output_directory / "result").write_text("partial")
        raise OSError("disk full")

    with pytest.raises(OSError, match="disk full"):
        ensure_generated_files(generate_files)

    assert list(tmp_path.rglob("result")) == []
