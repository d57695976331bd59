"""The association files that let iOS and Android open invite links in the app."""

from fastapi import APIRouter
from pydantic import JsonValue

from standboard.dependencies import Context
from standboard.errors import NotFoundError
from standboard.invites.service import LANDING_PATH_PREFIX

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(context: Context) -> JsonValue:
    settings = context.settings
    if not (settings.apple_team_id and settings.apple_bundle_id):
        raise NotFoundError("APPLE_TEAM_ID or APPLE_BUNDLE_ID is unset")
    details: JsonValue = {
        "appIDs": [f"{settings.apple_team_id}.{settings.apple_bundle_id}"],
        "components": [{"/": f"{LANDING_PATH_PREFIX}/*"}],
    }
    return {"applinks": {"details": [details]}}


@router.get("/assetlinks.json")
async def get_android_asset_links(context: Context) -> JsonValue:
    settings = context.settings
    if not (settings.android_package_name and settings.android_certificate_fingerprints):
        raise NotFoundError("ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS is unset")
    target: JsonValue = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": [
            fingerprint.upper() for fingerprint in settings.android_certificate_fingerprints
        ],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
