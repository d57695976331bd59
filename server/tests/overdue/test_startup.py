import asyncio

from standboard.app import create_app
from tests.support.check_ins import set_club_time
from tests.support.notifications import register_device
from tests.support.polling import TIMEOUT_SECONDS


async def test_scheduler_sends_alert_that_came_due_before_startup(
    settings, adapters, clock, member, check_in, monkeypatch
):
    # The reminder then goes by push, so the alert is the only e-mail.
    await register_device(member)
    emails = asyncio.Queue()
    monkeypatch.setattr(adapters.email_sender, "send", emails.put)
    set_club_time(clock, "14:00")
    app = create_app(settings, adapters)
    set_club_time(clock, "14:02")

    async with app.router.lifespan_context(app):
        email = await asyncio.wait_for(emails.get(), TIMEOUT_SECONDS)

    assert email.subject == "Creek Lease: Ray Miller is overdue"
