import pytest


async def test_apple_association_lists_app_id_and_invite_path(anonymous, settings):
    settings.apple_team_id = "TEAM123456"
    settings.apple_bundle_id = "app.standboard"

    response = await anonymous.get("/.well-known/apple-app-site-association")

    assert response.headers["Content-Type"] == "application/json"
    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.standboard"], "components": [{"/": "/join/*"}]}
    ]


async def test_asset_links_list_package_and_upper_case_fingerprints(anonymous, settings):
    settings.android_package_name = "app.standboard"
    settings.android_certificate_fingerprints = ["ab:01", "CD:02"]

    response = await anonymous.get("/.well-known/assetlinks.json")

    assert response.json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.standboard",
                "sha256_cert_fingerprints": ["AB:01", "CD:02"],
            },
        }
    ]


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
async def test_unconfigured_association_file_is_not_found(anonymous, file_name):
    response = await anonymous.get(f"/.well-known/{file_name}")

    assert response.status_code == 404
