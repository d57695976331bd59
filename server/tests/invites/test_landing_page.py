from datetime import timedelta

from lxml import html

from tests.support.invites import revoke_invite


def get_heading(response):
    return html.fromstring(response.text).findtext(".//h1")


async def test_page_shows_club_name_and_links_only_to_app(anonymous, invite):
    response = await anonymous.get(invite["url"])

    assert get_heading(response) == "Creek Lease"
    assert html.fromstring(response.text).xpath("//a/@href | //@src") == [
        f"standboard://join/{invite['token']}"
    ]


async def test_page_links_to_configured_store_listing(anonymous, invite, settings):
    settings.android_download_url = "https://store.example.com/details?id=standboard&hl=en"

    response = await anonymous.get(invite["url"])

    links = html.fromstring(response.text).xpath("//nav/a")
    assert [(link.text, link.get("href")) for link in links] == [
        ("Get for Android", "https://store.example.com/details?id=standboard&hl=en")
    ]


async def test_markup_in_club_name_stays_text(anonymous, owner, invite):
    await owner.patch(owner.club_path, json={"name": '"><script>alert(1)</script> & Co'})

    response = await anonymous.get(invite["url"])

    assert "<script>" not in response.text
    assert get_heading(response) == '"><script>alert(1)</script> & Co'
    assert html.fromstring(response.text).xpath("//meta[@property='og:title']/@content") == [
        'Join "><script>alert(1)</script> & Co'
    ]


async def test_page_is_not_cached_or_indexed(anonymous, invite):
    response = await anonymous.get(invite["url"])

    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["X-Robots-Tag"] == "noindex"


async def test_expired_page_hides_club_name(anonymous, invite, clock):
    clock.advance_time(timedelta(days=14))

    response = await anonymous.get(invite["url"])

    assert (response.status_code, get_heading(response)) == (410, "This invite has expired")
    assert "Creek Lease" not in response.text


async def test_revoked_invite_has_own_page(anonymous, owner, invite):
    await revoke_invite(owner, invite)

    response = await anonymous.get(invite["url"])

    assert (response.status_code, get_heading(response)) == (410, "This invite was revoked")


async def test_truncated_link_has_own_page(anonymous, invite):
    response = await anonymous.get(invite["url"][:-1])

    assert (response.status_code, get_heading(response)) == (404, "Invite not found")
