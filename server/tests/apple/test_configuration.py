from dataclasses import replace

import pytest

from standboard.apple.identity import create_apple_identity_provider


async def test_configured_server_offers_apple(anonymous):
    assert (await anonymous.get("/auth/methods")).json() == {"apple": True}


async def test_server_without_key_does_not_offer_apple(app, anonymous, context, settings):
    settings.apple_key_id = settings.apple_private_key_file = None
    provider = create_apple_identity_provider(settings)
    adapters = replace(context.adapters, apple_identity_provider=provider)
    app.state.context = replace(context, adapters=adapters)

    assert (await anonymous.get("/auth/methods")).json() == {"apple": False}
    assert (await anonymous.post("/auth/apple/nonces")).status_code == 503


def test_incomplete_settings_stop_startup(settings):
    settings.apple_team_id = None

    with pytest.raises(SystemExit, match="APPLE_TEAM_ID"):
        create_apple_identity_provider(settings)


def test_invalid_key_file_stops_startup(settings):
    settings.apple_private_key_file.write_text("not a key")

    with pytest.raises(SystemExit, match="APPLE_PRIVATE_KEY_FILE: expected"):
        create_apple_identity_provider(settings)
