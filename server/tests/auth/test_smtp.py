import re
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from standboard.mail.sender import SmtpEmailSender
from tests.support.ports import find_free_port


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def settings(settings, smtp_server):
    return settings.model_copy(update={"smtp_port": smtp_server.port})


@pytest.fixture
def adapters(adapters, settings):
    return replace(adapters, email_sender=SmtpEmailSender(settings))


async def test_code_delivered_over_smtp_signs_in(anonymous, smtp_server):
    await anonymous.post("/auth/codes", json={"email": "sam@example.com"})
    [message] = smtp_server.handler.messages
    code = re.search(r"\d{6}", message["Subject"]).group()

    response = await anonymous.post("/auth/tokens", json={"email": message["To"], "code": code})

    assert response.json()["user"]["email"] == "sam@example.com"


async def test_starttls_setting_refuses_plaintext_server(anonymous, settings):
    settings.smtp_security = "starttls"

    response = await anonymous.post("/auth/codes", json={"email": "sam@example.com"})

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")
