"""The page that an invite link shows when the app does not intercept the link."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from standboard.dependencies import Context, CurrentTime, Session
from standboard.errors import GoneError, NotFoundError
from standboard.invites.service import LANDING_PATH_PREFIX, get_invite_club_name

# The URL contains the token, so it must reach no cache, search index or other site.
RESPONSE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

router = APIRouter(prefix=LANDING_PATH_PREFIX, include_in_schema=False)
templates = Environment(
    loader=PackageLoader("standboard.invites"), autoescape=True, undefined=StrictUndefined
)


def render_page(template_name: str, status_code: int, **variables: str | None) -> HTMLResponse:
    html = templates.get_template(template_name).render(variables)
    return HTMLResponse(html, status_code, RESPONSE_HEADERS)


@router.get("/{token}")
async def get_landing_page(
    token: str, session: Session, context: Context, now: CurrentTime
) -> HTMLResponse:
    try:
        club_name = await get_invite_club_name(session, token, now)
    except (GoneError, NotFoundError) as error:
        return render_page("unavailable.html", error.status_code, error_code=error.code)
    return render_page(
        "invite.html",
        200,
        club_name=club_name,
        token=token,
        ios_download_url=context.settings.ios_download_url,
        android_download_url=context.settings.android_download_url,
    )
