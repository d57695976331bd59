import re
from dataclasses import replace

import pytest

from standboard.mail.sender import SmtpEmailSender
from tests.support.builders import build_booking, build_stand
from tests.support.notifications import deliver_notifications, set_club_preferences
from tests.support.responses import get_error
from tests.support.smtp_server import RecordingHandler, serve_smtp


@pytest.fixture
def smtp_handler():
    return RecordingHandler()


@pytest.fixture
async def settings(settings, smtp_handler):
    async with serve_smtp(smtp_handler) as port:
        yield settings.model_copy(update={"smtp_port": port})


@pytest.fixture
def adapters(adapters, settings):
    return replace(adapters, email_sender=SmtpEmailSender(settings))


async def test_code_delivered_over_smtp_signs_in(anonymous, smtp_handler):
    await anonymous.post("/auth/codes", json={"email": "sam@example.com"})
    [message] = smtp_handler.messages
    code = re.search(r"\d{6}", message["Subject"]).group()

    response = await anonymous.post("/auth/tokens", json={"email": message["To"], "code": code})

    assert response.json()["user"]["email"] == "sam@example.com"


async def test_starttls_setting_refuses_plaintext_server(anonymous, settings):
    settings.smtp_security = "starttls"

    response = await anonymous.post("/auth/codes", json={"email": "sam@example.com"})

    assert get_error(response) == (503, "email_unavailable")


@pytest.fixture
def send_booking_email(owner, member, context, smtp_handler):
    async def send_email(name):
        """Give `name` to the club, a stand and a member, and return the e-mail that names them."""
        (await owner.patch(owner.club_path, json={"name": name})).raise_for_status()
        (await member.patch("/me", json={"displayName": name})).raise_for_status()
        stand = await owner.apply_operation("stand.save", build_stand(name=name))
        await set_club_preferences(owner, bookingAlerts=True)
        await member.apply_operation("booking.create", build_booking(stand))
        await deliver_notifications(context)
        [message] = smtp_handler.messages
        return message

    return send_email


@pytest.mark.parametrize("name", ['<a href="x">Oak</a> &amp;', "{club} {{ 1 }} %s", "René 🦌 =41"])
async def test_markup_in_names_stays_text(send_booking_email, name):
    message = await send_booking_email(name)

    assert message.get_content_type() == "text/plain"
    assert message["Subject"] == f"{name}: Stand booked"
    assert message.get_content().startswith(f"{name} booked {name} for Sun, Nov 15 (AM).")


async def test_encoded_word_in_club_name_is_not_decoded(send_booking_email):
    message = await send_booking_email("=?utf-8?q?A=0D=0ACc:_b@example.com?=")

    assert message["Subject"] == "= ?utf-8?q?A=0D=0ACc:_b@example.com?=: Stand booked"
    assert message["Cc"] is None
