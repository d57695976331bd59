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


def test_list_variable_ignores_spaces_and_trailing_comma(settings, monkeypatch):
    monkeypatch.setenv("APP_STORE_PRODUCT_IDS", " unlock.1, unlock.2,")

    parsed_settings = Settings(**settings.model_dump(exclude={"app_store_product_ids"}))

    assert parsed_settings.app_store_product_ids == ["unlock.1", "unlock.2"]
