import asyncio

import pytest
from sqlalchemy import text

from standboard.cli import main
from tests.support.server_process import build_environment


@pytest.fixture(autouse=True)
def environment(database_url, tmp_path, monkeypatch):
    for name, value in build_environment(database_url, tmp_path).items():
        monkeypatch.setenv(name, value)
    monkeypatch.setattr("uvicorn.run", lambda *_, **__: pytest.fail("the server started"))


async def capture_exit_message():
    def run_command():
        with pytest.raises(SystemExit) as exit_info:
            main(["serve"])
        return str(exit_info.value)

    return await asyncio.to_thread(run_command)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "postgresql://standboard:password123"),
        ("LOG_LEVEL", "debug"),
        ("MEDIA_URL", "file://var/media"),
        ("SMTP_FROM", "Standboard"),
        ("TILES_UPSTREAM_URL", "https://tiles.example.com/{zoom}"),
        ("WEATHER_URL", "http://localhost:port"),
    ],
)
async def test_invalid_setting_stops_startup_before_any_worker(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    message = await capture_exit_message()

    assert f"{name}: " in message
    assert "password123" not in message


async def test_s3_address_without_s3_extra_stops_startup(monkeypatch):
    def fail_import(protocol):
        raise ImportError(protocol)

    monkeypatch.setattr("standboard.settings.get_filesystem_class", fail_import)
    monkeypatch.setenv("MEDIA_URL", "s3://photos")

    assert "needs `poetry install --extras s3`" in await capture_exit_message()


async def test_outdated_schema_stops_startup(engine):
    async def rename_column(old_name, new_name):
        async with engine.begin() as connection:
            await connection.execute(text(f"ALTER TABLE stands RENAME {old_name} TO {new_name}"))

    await rename_column("notes", "old_notes")
    try:
        message = await capture_exit_message()
    finally:
        await rename_column("old_notes", "notes")

    assert message.endswith("outdated_table_count=1: run `alembic upgrade head`")


@pytest.mark.parametrize(
    ("option", "expected_message"),
    [
        ("--workers=0", "workers=0 is not a positive integer"),
        ("--port=70000", "port=70000 is not an integer from 1 to 65535"),
    ],
)
def test_invalid_option_is_named(capsys, option, expected_message):
    with pytest.raises(SystemExit):
        main(["serve", option])

    assert expected_message in capsys.readouterr().err
