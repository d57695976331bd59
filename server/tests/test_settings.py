import pytest

from standboard.settings import DatabaseSettings, Settings, load_settings


def test_missing_variable_is_named(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        load_settings(Settings)


def test_invalid_variable_is_named_without_its_value(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:password123@localhost/standboard")

    with pytest.raises(SystemExit, match="DATABASE_URL") as exit_info:
        load_settings(DatabaseSettings)

    assert "password123" not in str(exit_info.value)
